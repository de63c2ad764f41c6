export interface ImportTables {
  import_outcomes: { shopId: string; id: string; saved: boolean };
  imported_rows: { productId: string; exportCode: string };
  former_section_names: { sectionId: string; name: string };
}
