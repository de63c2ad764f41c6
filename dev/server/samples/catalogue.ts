import type { Language } from '@warraq/domain/language';
import type { NewProduct } from '@warraq/domain/menu-changes';

import type { Cover } from './covers';

type Names = Record<Language, string>;

interface SampleProduct extends Names, Omit<NewProduct, 'name' | 'author' | 'sectionId' | 'kind'> {
  /** The teachers are made up. */
  author?: Names;
  cover?: Cover;
}

interface SampleSection extends Names, Pick<NewProduct, 'kind'> {
  products: SampleProduct[];
}

// prettier-ignore
export const catalogue: SampleSection[] = [
  { ar: 'الملازم', en: 'Study notes', kind: 'notes', products: [
    { ar: 'ملزمة الفيزياء 2027', en: 'Physics notes 2027', subject: 'physics', author: { ar: 'هادي سلمان', en: 'Hadi Salman' }, price: 8_000, stage: 'preparatory', grade: 6, cover: { book: 'atom', colour: '#2563EB' } },
    { ar: 'ملزمة الرياضيات ج1', en: 'Maths notes, part 1', subject: 'mathematics', price: 6_000, stage: 'intermediate', grade: 3, soldOut: true, cover: { book: 'triangle', colour: '#DC2626' } },
    { ar: 'ملزمة الكيمياء', en: 'Chemistry notes', subject: 'chemistry', author: { ar: 'سامر الدجيلي', en: 'Samer al-Dujaili' }, price: 10_000, stage: 'preparatory', grade: 6, branch: 'scientific', cover: { book: 'flask', colour: '#7C3AED' } },
    { ar: 'ملزمة الأحياء', en: 'Biology notes', subject: 'biology', price: 7_500, stage: 'preparatory', grade: 5, cover: { book: 'leaf', colour: '#059669' } },
    { ar: 'ملزمة الجغرافية 2026', en: 'Geography notes 2026', subject: 'geography', price: 5_000, stage: 'preparatory', grade: 6, branch: 'literary', hidden: true, cover: { book: 'globe', colour: '#0891B2' } },
  ] },
  { ar: 'الدفاتر', en: 'Notebooks', kind: 'stationery', products: [
    { ar: 'دفتر 100 ورقة', en: 'A4 notebook', price: 1_500, cover: { item: 'notebook', colour: '#F59E0B' } },
    { ar: 'دفتر سلك 200 ورقة', en: 'Spiral notebook, 200 sheets', price: 3_000, cover: { item: 'notebook', colour: '#0D9488' } },
    { ar: 'دفتر رسم', en: 'Sketch pad', price: 2_250 },
  ] },
  { ar: 'الكتب الدراسية', en: 'School books', kind: 'book', products: [
    { ar: 'قراءتي', en: 'My first reader', subject: 'arabic', price: 4_000, stage: 'primary', grade: 1, cover: { book: 'quill', colour: '#EA580C' } },
    { ar: 'اللغة الإنكليزية، كتاب النشاط', en: 'English activity book', subject: 'english', price: 5_000, stage: 'intermediate', grade: 2, cover: { book: 'letter', colour: '#DB2777' } },
    { ar: 'أساسيات الفسلجة', en: 'Essentials of physiology', price: 25_000, stage: 'university', grade: 2, cover: { book: 'heart', colour: '#1E3A8A' } },
  ] },
  { ar: 'الأقلام والأدوات', en: 'Pens and tools', kind: 'stationery', products: [
    { ar: 'أقلام جاف زرقاء', en: 'Blue pens', price: 2_000, cover: { item: 'pens', colour: '#2563EB' } },
    { ar: 'ألوان خشبية، 12 لوناً', en: 'Colouring pencils, 12', price: 3_500, cover: { item: 'crayons', colour: '#F59E0B' } },
    { ar: 'علبة هندسة', en: 'Geometry set', price: 3_250, cover: { item: 'protractor', colour: '#0891B2' } },
  ] },
  { ar: 'روايات وقصص', en: 'Novels and stories', kind: 'other', products: [
    { ar: 'ألف ليلة وليلة', en: 'The Thousand and One Nights', price: 15_000, cover: { book: 'moon', colour: '#4338CA' } },
    { ar: 'كليلة ودمنة', en: 'Kalila and Dimna', author: { ar: 'ابن المقفع', en: 'Ibn al-Muqaffa' }, price: 7_000 },
  ] },
];
