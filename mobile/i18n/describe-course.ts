import type { Language } from '@warraq/domain/language';
import type { Product } from '@warraq/domain/menu';
import type { Course } from '@warraq/domain/school';
import { schoolLabel } from '@warraq/domain/school-words';
import { subjectNames } from '@warraq/domain/subjects';
import { foldText, matchesSearch, searchWords } from '@warraq/domain/text';

/** A product, or an order's line. */
type Named = Course & Pick<Product, 'name' | 'author'>;

/** The grade, and the subject unless the name already says that. Empty if there is neither. */
export function describeCourse(item: Named, language: Language): string {
  const subject = item.subject && subjectNames[language][item.subject];
  const isInName = subject && matchesSearch(foldText(item.name), searchWords(subject));
  return [schoolLabel(item, language), !isInName && subject].filter(Boolean).join(' · ');
}

/** Enough to tell two teachers' notes of one name apart. */
export function nameInFull(item: Named, language: Language): string {
  return [item.name, describeCourse(item, language), item.author].filter(Boolean).join(' · ');
}
