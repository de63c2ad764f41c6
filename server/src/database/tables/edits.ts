export interface EditTables {
  taken_edits: { shopId: string; id: string; takenAt: string };
}
