import { createContext, use } from 'react';
import type { ReactElement } from 'react';

export const ListLeadContext = createContext<ReactElement | null>(null);

/** A tab's banners and filter chips. Its list draws them first, so that they scroll away. */
export function useListLead(): ReactElement | null {
  return use(ListLeadContext);
}
