import type { Shop } from '@warraq/domain/shop';
import type { AxiosInstance } from 'axios';

export async function fetchShop(http: AxiosInstance): Promise<Shop> {
  return (await http.get<Shop>('/shop')).data;
}

export async function resubmitShop(http: AxiosInstance): Promise<Shop> {
  return (await http.post<Shop>('/shop/resubmit', {})).data;
}
