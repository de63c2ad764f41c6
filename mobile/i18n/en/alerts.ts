export const alerts = {
  title: 'Order alerts',
};
