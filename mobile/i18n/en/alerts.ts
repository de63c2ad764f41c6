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
    title: 'Make sure that you hear orders',
    message: 'See whether this phone will ring, and test it.',
    action: 'Set up order alerts',
  },
  subtitle: 'On this phone',
  verdict: {
    rings: {
      title: 'This phone will ring',
      message: 'In other apps too, and with the screen off. Keep the ringer on.',
    },
    batteryLimited: {
      title: 'One step left',
      message: 'Battery saving may stop the ring while the screen is off.',
    },
    noPermission: {
      title: 'It will not ring outside the app',
      message: 'Allow notifications to hear orders in other apps.',
    },
    switchedOff: {
      title: 'It rings only while Warraq is open',
      message: 'Turn on “Ring outside the app” to hear every order.',
    },
    refused: {
      title: 'The phone stopped Warraq from listening',
      message: 'Let Warraq run in the background, under Battery saving.',
    },
    noOrders: {
      title: 'The shop is not taking orders',
      message: 'When it does, open Warraq on this phone and it will listen.',
    },
    mustStayOpen: {
      title: 'Warraq must stay open to ring',
      message: 'This phone cannot ring in other apps or with the screen off.',
    },
  },
  on: 'On',
  permission: {
    title: 'Notifications',
    allowed: 'Allowed',
    notAllowed: 'Not allowed',
    allow: 'Allow',
  },
  outside: { title: 'Ring outside the app', detail: 'While you take orders' },
  battery: {
    title: 'Battery saving',
    limited: 'It limits Warraq',
    unlimited: 'No limit on Warraq',
    change: 'Change',
    changeSpoken: 'Change battery saving',
    systemSteps: 'Find Warraq among all apps, and choose “Don’t optimise” or “Unrestricted”.',
    openSystem: 'Open battery settings',
    makerSteps: 'On a Tecno, Infinix or Realme, also allow background activity and auto-start.',
    openApp: 'Open Warraq’s settings',
  },
  keepAwake: { title: 'Keep the screen on', detail: 'While the shop is open' },
  sms: { title: 'SMS reminder', detail: 'After 2 minutes unanswered' },
  test: {
    action: 'Test the ring',
    message: 'A new order rings like this.',
    advice: 'Heard nothing? Turn up every volume, and turn off Silent and Do Not Disturb.',
  },
  listening: { title: 'Listening for orders', message: 'A new order will ring on this phone.' },
  channels: {
    ring: 'New and cancelled orders',
    ringInApp: 'The ring while Warraq is open',
    updates: 'Deliveries and notes',
  },
  unfinishedProduct: {
    title: 'You have a product that is not saved yet',
    action: 'Continue editing',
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
