import type { SheetRefusal } from './spreadsheet';

type GeneralCode =
  | 'unauthorized'
  | 'shop_not_approved'
  | 'not_found'
  | 'invalid'
  | 'unreadable_request'
  | 'too_large'
  | 'too_many_requests'
  | 'edit_overtaken'
  | 'unavailable'
  | 'overloaded'
  | 'internal';

type AccountCode =
  | 'resend_too_soon'
  | 'code_spent'
  | 'too_many_codes'
  | 'too_many_tries'
  | 'sms_ceiling'
  | 'sms_refused'
  | 'sms_unavailable'
  | 'sms_unconfirmed'
  | 'not_rejected'
  | 'delivery_active'
  | 'own_delivery_active';

type MenuCode = 'cursor_expired' | 'deleted' | 'section_not_empty';

type FileCode =
  | 'file_store_unavailable'
  | 'file_too_heavy'
  | 'too_many_files'
  | 'import_interrupted'
  | SheetRefusal;

type OrderCode =
  | 'shop_closed'
  | 'product_unavailable'
  | 'printing_unavailable'
  | 'price_changed'
  | 'id_taken'
  | 'invalid_transition'
  | 'order_locked';

type DeliveryCode =
  | 'order_not_ready'
  | 'quote_expired'
  | 'duplicate_delivery'
  | 'courier_refused'
  | 'courier_unreachable'
  | 'too_late_to_cancel'
  | 'cancel_refused'
  | 'cancel_unanswered'
  | 'delivery_ended'
  | 'bad_signature';

/** The `code` of every error that the API answers with. */
export type ErrorCode = GeneralCode | AccountCode | MenuCode | FileCode | OrderCode | DeliveryCode;
