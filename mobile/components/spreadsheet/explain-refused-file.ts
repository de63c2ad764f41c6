import { limits, MEGABYTE } from '@warraq/domain/limits';
import { isSheetRefusal } from '@warraq/domain/spreadsheet';

import type { Translate } from '../../i18n/translate';
import { isRequestError } from '../../services/api/request-error';

/** What is wrong with the file itself, or null if sending it again may work. */
export function explainRefusedFile(error: Error, t: Translate): string | null {
  if (!isRequestError(error)) return null;
  if (error.code === 'too_large') {
    return t('spreadsheet.tooLarge', { megabytes: limits.spreadsheetBytes / MEGABYTE });
  }
  return isSheetRefusal(error.code) ? t(`spreadsheet.refusals.${error.code}`) : null;
}
