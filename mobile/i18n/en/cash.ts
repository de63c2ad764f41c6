export const cash = {
  title: 'Cash summary',
};
