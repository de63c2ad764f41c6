import type { Language } from '@warraq/domain/language';
import { createStore } from 'zustand';
import type { StoreApi } from 'zustand';

import type { Disk } from './disk';

export type Appearance = 'system' | 'light' | 'dark';

/** These belong to the phone, so they outlive a sign-out. */
export interface Preferences {
  language: Language;
  appearance: Appearance;
  keepAwake: boolean;
  ringsOutsideApp: boolean;
  /** Whether a section lists its school products by grade, and not by name. */
  menuByGrade: boolean;
  /** Whether the seller has been offered the Order alerts screen. */
  alertsNoticeSeen: boolean;
}

export type PreferencesStore = StoreApi<Preferences>;

export async function loadPreferences(disk: Disk, language: Language): Promise<PreferencesStore> {
  const table = await disk.openTable<Preferences>('preferences', 1);
  const store = createStore<Preferences>(() => ({
    language,
    appearance: 'system',
    keepAwake: true,
    ringsOutsideApp: true,
    menuByGrade: false,
    alertsNoticeSeen: false,
    ...table.rows.get('current'),
  }));
  store.subscribe((preferences) => void table.save([['current', preferences]]));
  return store;
}
