export const settings = {
  title: 'Shop settings',
};
