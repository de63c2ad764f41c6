import { shopChangesSchema } from '@warraq/domain/shop-changes';
import type { InferType } from 'yup';

import { changedFields } from '../../services/edits/changed-fields';

export const shopDetailsSchema = shopChangesSchema.pick([
  'name',
  'phone',
  'prepNote',
  'addressText',
  'lat',
  'lng',
]);

export type ShopDetails = InferType<typeof shopDetailsSchema>;

/** The fields that changed. A pin goes whole, even if it moved along one axis only. */
export function changedDetails(before: ShopDetails, after: ShopDetails): ShopDetails {
  const changes = changedFields(before, after);
  const pinMoved = before.lat !== after.lat || before.lng !== after.lng;
  return pinMoved ? { ...changes, lat: after.lat, lng: after.lng } : changes;
}
