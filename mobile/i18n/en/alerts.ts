export const alerts = {
  title: 'Order alerts',
  newOrders: { one: 'You have a new order', other: 'You have %{formattedCount} new orders' },
  tapToOpen: 'Tap to open it',
  tapToOpenOldest: 'Tap to open the oldest',
  silence: 'Silence',
  orderCancelled: 'Order %{number} was cancelled',
  anOrderCancelled: 'An order was cancelled',
  showOrder: 'Show the order',
  ask: {
    title: 'Hear about each new order',
    message: 'Without notifications, you will miss new-order alerts.',
    action: 'Allow notifications',
  },
  denied: { title: 'Notifications are off', message: 'You will miss new-order alerts.' },
  notice: {
    title: 'Keep Warraq open to hear orders',
    message:
      'A closed app cannot ring, so the screen stays on while you take orders. If an order waits 2 minutes, we send you an SMS.',
    action: 'Got it',
  },
  refused: {
    subject: 'A change to “%{name}” was undone',
    shop: 'A change to your shop was undone',
    sections: 'A change to your sections was undone',
    products: 'A change to your products was undone',
    more: { one: '1 more was undone too', other: '%{formattedCount} more were undone too' },
  },
  disk: {
    write_failed: {
      title: 'This phone could not save',
      message: 'Free some space. Until then, unsent edits are lost if the app closes.',
    },
    edits_lost: {
      title: 'Some unsent edits were lost',
      message: 'This phone could not read them. Check your latest changes.',
    },
  },
  crash: {
    title: 'Something went wrong',
    message: 'Your orders and saved edits are safe. Restart to carry on.',
    restart: 'Restart',
  },
};
