import type { Language } from './language';

export const stationeryGroups = ['paper', 'writing', 'tools', 'art'] as const;
export type StationeryGroup = (typeof stationeryGroups)[number];

/** What most stationers sell, by the names that Iraqis use. */
export const commonStationery: Record<StationeryGroup, Record<Language, string>[]> = {
  paper: [
    { ar: 'دفتر 40 ورقة', en: 'Exercise book, 40 sheets' },
    { ar: 'دفتر 60 ورقة', en: 'Exercise book, 60 sheets' },
    { ar: 'دفتر 100 ورقة', en: 'Exercise book, 100 sheets' },
    { ar: 'دفتر 200 ورقة', en: 'Exercise book, 200 sheets' },
    { ar: 'دفتر سلك', en: 'Spiral notebook' },
    { ar: 'دفتر رسم', en: 'Sketchbook' },
    { ar: 'دفتر ملاحظات', en: 'Notepad' },
    { ar: 'ورق ملاحظات', en: 'Sticky notes' },
    { ar: 'فايل', en: 'Folder' },
  ],
  writing: [
    { ar: 'قلم رصاص', en: 'Pencil' },
    { ar: 'قلم جاف', en: 'Ballpoint pen' },
    { ar: 'قلم نبالات', en: 'Mechanical pencil' },
    { ar: 'قلم تأشير', en: 'Highlighter' },
    { ar: 'قلم صبورة', en: 'Board marker' },
    { ar: 'حبر أبيض', en: 'Correction fluid' },
  ],
  tools: [
    { ar: 'مساحة', en: 'Eraser' },
    { ar: 'مقطاطة', en: 'Sharpener' },
    { ar: 'مسطرة', en: 'Ruler' },
    { ar: 'علبة هندسة', en: 'Geometry set' },
    { ar: 'صمغ', en: 'Glue' },
    { ar: 'لاصق', en: 'Tape' },
    { ar: 'كابسة', en: 'Stapler' },
    { ar: 'مقص', en: 'Scissors' },
    { ar: 'حاسبة', en: 'Calculator' },
    { ar: 'جنطة', en: 'School bag' },
  ],
  art: [
    { ar: 'ألوان خشبية', en: 'Coloured pencils' },
    { ar: 'ألوان مائية', en: 'Watercolours' },
    { ar: 'ألوان ماجك', en: 'Felt-tip pens' },
    { ar: 'طين اصطناعي', en: 'Modelling clay' },
  ],
};
