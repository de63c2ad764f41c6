/** In the order of the bar. `count` names the figure on the tab's badge. */
export const tabs = [
  { name: 'orders', icon: 'receipt', count: 'newOrders' },
  { name: 'menu', icon: 'library', count: null },
  { name: 'deliveries', icon: 'bicycle', count: null },
  { name: 'notifications', icon: 'notifications', count: 'unreadNotifications' },
  { name: 'profile', icon: 'person', count: null },
] as const;

export type TabName = (typeof tabs)[number]['name'];
