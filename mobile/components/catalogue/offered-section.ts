import type { Section } from '@warraq/domain/menu';
import type { NewSection } from '@warraq/domain/menu-changes';
import type { SchoolDetails } from '@warraq/domain/school';

import type { Menu } from '../../services/menu/menu';
import { commonest } from '../menu/commonest';
import { hasRoomForSection } from '../menu/menu-limits';
import { sectionNamed } from '../menu/twins';
import type { CatalogueKind } from './catalogue-entries';

export const usualSections = {
  book: { nameAr: 'الكتب الدراسية', nameEn: 'School books' },
  notes: { nameAr: 'الملازم', nameEn: 'Study notes' },
  stationery: { nameAr: 'القرطاسية', nameEn: 'Stationery' },
} satisfies Record<CatalogueKind, NewSection>;

/** Where the shop keeps the products most like these. Undefined if the usual section is to be made. */
export function offeredSection(
  { sections, products }: Menu,
  kind: CatalogueKind,
  { stage, grade }: SchoolDetails,
): Section | undefined {
  const ofKind = products.filter((product) => product.kind === kind);
  const ofStage = ofKind.filter((product) => product.stage === stage);
  const ofGrade = ofStage.filter((product) => product.grade === grade);
  const mostAlike = [ofGrade, ofStage].find(({ length }) => length > 0) ?? ofKind;
  const [sectionId] = commonest(mostAlike.map((product) => product.sectionId));

  return (
    sections.find(({ id }) => id === sectionId) ??
    sectionNamed(sections, usualSections[kind].nameAr) ??
    sectionNamed(sections, usualSections[kind].nameEn) ??
    (hasRoomForSection(sections) ? undefined : sections[0])
  );
}
