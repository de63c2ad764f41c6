import { accounts } from './en/accounts';
import { alerts } from './en/alerts';
import { cash } from './en/cash';
import { catalogue } from './en/catalogue';
import { common } from './en/common';
import { deliveries } from './en/deliveries';
import { edits } from './en/edits';
import { errors } from './en/errors';
import { location } from './en/location';
import { menu } from './en/menu';
import { notices } from './en/notices';
import { notifications } from './en/notifications';
import { orders } from './en/orders';
import { printing } from './en/printing';
import { profile } from './en/profile';
import { settings } from './en/settings';
import { shop } from './en/shop';
import { spreadsheet } from './en/spreadsheet';

export const english = {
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
