export const PAGE_SIZE = 20;

export interface Paging {
  cursor: string | null;
  limit?: number;
}
