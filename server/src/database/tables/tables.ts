import type { AccountTables } from './accounts';
import type { DeliveryTables } from './deliveries';
import type { EditTables } from './edits';
import type { FileTables } from './files';
import type { ImportTables } from './imports';
import type { MenuTables } from './menu';
import type { NotificationTables } from './notifications';
import type { OrderTables } from './orders';
import type { ShopTables } from './shops';

/** Columns have the API's field names, so a selected row is a record with no mapping. */
export interface Tables
  extends
    AccountTables,
    DeliveryTables,
    EditTables,
    FileTables,
    ImportTables,
    MenuTables,
    NotificationTables,
    OrderTables,
    ShopTables {}
