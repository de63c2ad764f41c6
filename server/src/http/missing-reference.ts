import { violates } from '../database/errors';
import { invalid } from './errors';

/** Foreign keys check that what a body names exists and is the shop's own. This words their refusals. */
export function refuseMissingReference(error: unknown): never {
  if (violates(error, 'section_of_same_shop')) throw invalid({ sectionId: 'section_missing' });
  if (violates(error, 'image_of_same_shop')) throw invalid({ imageUrl: 'image_missing' });
  if (violates(error, 'logo_of_same_shop')) throw invalid({ logoUrl: 'image_missing' });
  if (violates(error, 'print_file_exists')) throw invalid({ items: 'file_missing' });
  throw error;
}
