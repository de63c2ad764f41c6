export const spreadsheet = {
  title: 'Menu spreadsheet',
};
