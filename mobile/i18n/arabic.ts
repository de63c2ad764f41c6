import { accounts } from './ar/accounts';
import { alerts } from './ar/alerts';
import { cash } from './ar/cash';
import { catalogue } from './ar/catalogue';
import { common } from './ar/common';
import { deliveries } from './ar/deliveries';
import { edits } from './ar/edits';
import { errors } from './ar/errors';
import { location } from './ar/location';
import { menu } from './ar/menu';
import { notices } from './ar/notices';
import { notifications } from './ar/notifications';
import { orders } from './ar/orders';
import { printing } from './ar/printing';
import { profile } from './ar/profile';
import { settings } from './ar/settings';
import { shop } from './ar/shop';
import { spreadsheet } from './ar/spreadsheet';
import type { english } from './english';
import type { Translation } from './translation';

export const arabic: Translation<typeof english> = {
  accounts,
  alerts,
  cash,
  catalogue,
  common,
  deliveries,
  edits,
  errors,
  location,
  menu,
  notices,
  notifications,
  orders,
  printing,
  profile,
  settings,
  shop,
  spreadsheet,
};
