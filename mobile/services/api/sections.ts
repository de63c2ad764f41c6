import type { Page } from '@warraq/domain/api';
import type { Section } from '@warraq/domain/menu';
import type { AxiosInstance } from 'axios';

export async function fetchSections(http: AxiosInstance): Promise<Section[]> {
  return (await http.get<Page<Section>>('/sections')).data.items;
}
