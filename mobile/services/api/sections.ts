import type { Page } from '@warraq/domain/api';
import type { Section } from '@warraq/domain/menu';
import type { NewSection, SectionChanges } from '@warraq/domain/menu-changes';
import type { AxiosInstance } from 'axios';

export async function fetchSections(http: AxiosInstance): Promise<Section[]> {
  return (await http.get<Page<Section>>('/sections')).data.items;
}

export async function createSection(
  http: AxiosInstance,
  id: string,
  section: NewSection,
): Promise<void> {
  await http.put(`/sections/${id}`, section);
}

export async function changeSection(
  http: AxiosInstance,
  id: string,
  changes: SectionChanges,
): Promise<void> {
  await http.patch(`/sections/${id}`, changes);
}

export async function orderSections(http: AxiosInstance, ids: string[]): Promise<void> {
  await http.put('/sections', { ids });
}

export async function deleteSection(http: AxiosInstance, id: string): Promise<void> {
  await http.delete(`/sections/${id}`);
}
