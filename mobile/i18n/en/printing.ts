export const printing = {
  title: 'Printing',
};
