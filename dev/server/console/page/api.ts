import { create } from 'axios';

/** Filled in by the dev server when it bundles the page. */
declare const API_KEYS: { customer: string; admin: string };

export const hooks = create({ baseURL: '/dev' });
export const customer = create({
  baseURL: '/customer',
  headers: { authorization: `Bearer ${API_KEYS.customer}` },
});
export const backOffice = create({
  baseURL: '/admin',
  headers: { authorization: `Bearer ${API_KEYS.admin}` },
});
