import type { Language } from '@warraq/domain/language';
import type { OrderItem } from '@warraq/domain/order';
import { schoolLabel } from '@warraq/domain/school-words';
import { subjectNames } from '@warraq/domain/subjects';
import { foldText, matchesSearch, searchWords } from '@warraq/domain/text';

/** A line's grade, and its subject unless its name already says that. Empty if it has neither. */
export function describeCourse(item: OrderItem, language: Language): string {
  const subject = item.subject && subjectNames[language][item.subject];
  const isInName = subject && matchesSearch(foldText(item.name), searchWords(subject));
  return [schoolLabel(item, language), !isInName && subject].filter(Boolean).join(' · ');
}
