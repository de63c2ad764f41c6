export const deliveries = {
  title: 'My deliveries',
};
