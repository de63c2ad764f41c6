/** The dev server's default keys for the customer app's backend and the back office. */
export const devKeys = { customer: 'dev-customer-key', admin: 'dev-back-office-key' };
