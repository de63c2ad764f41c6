export const profile = {
  title: 'My profile',
  status: {
    approved: 'Approved',
    pending: 'Under review',
    rejected: 'Not approved',
    suspended: 'Suspended',
  },
  today: { delivered: 'Delivered today', sales: 'Sales, IQD', active: 'In progress' },

  shopDetails: 'Name, phone, location, logo',
  hoursToday: 'Today %{opens} to %{closes}',
  closedToday: 'Closed today',
  printingOn: 'On · from %{price} a page',
  printingOff: 'Off',
  cashDetails: 'By day, with drivers’ fees',

  languageNote: 'Notifications and SMS follow it too',
  appearance: {
    title: 'Appearance',
    note: 'On this phone only',
    system: 'Same as the phone',
    light: 'Light',
    dark: 'Dark',
  },
  alertDetails: 'The ring, the screen and a test',
  version: 'Warraq · Version %{version}',

  signOut: {
    action: 'Sign out',
    question: 'Sign out of this phone?',
    message: 'New orders will no longer ring here. Signing out does not pause the shop.',
    unsent: {
      one: '1 edit has not been sent',
      other: '%{formattedCount} edits have not been sent',
    },
    unsentAdvice: 'To keep your changes, go online and wait before you sign out.',
    confirm: 'Yes, sign out',
    confirmLoss: 'Discard and sign out',
    stay: 'Stay signed in',
  },

  privacy: {
    title: 'Your data',
    subtitle: 'What we keep, and for how long',
    promises: { noAds: 'No ads', noTracking: 'No tracking', noSale: 'No sale of data' },
    topics: {
      account: {
        title: 'Your account',
        text: 'We keep your phone number, to sign you in and to text you about a waiting order. Your passcode is stored in a form that nobody can read.',
      },
      shop: {
        title: 'Your shop',
        text: 'Once it is approved, customers see its name, phone, location, logo, hours and products.',
      },
      orders: {
        title: 'Orders and deliveries',
        text: 'They stay while you have an account. When you request a driver, the delivery company gets the name, phone and address of your shop and of the customer.',
      },
      printFiles: {
        title: 'Print files',
        text: 'No other shop can open them. They are removed 30 days after the order ends.',
      },
      permissions: {
        title: 'Location and camera',
        text: 'Used only when you place a pin or add a photo. A photo is stored without the place where it was taken.',
      },
      phone: {
        title: 'On this phone',
        text: 'A copy of your menu and recent orders lets you work offline. Signing out clears it.',
      },
      crashes: {
        title: 'If the app crashes',
        text: 'It tells us where the fault was, with no name, phone or address.',
      },
      deletion: {
        title: 'If you delete your account',
        text: 'Names, phones, addresses, notes and files go at once. Orders stay for 90 days without them, for accounting.',
      },
    },
  },

  deletion: {
    title: 'Delete account',
    effects: {
      shop: {
        title: 'Your shop closes for good',
        text: 'Customers no longer see it or its products.',
      },
      orders: {
        title: 'Open orders end',
        text: 'New ones are rejected and unfinished ones cancelled. A delivery on its way must end first.',
      },
      data: {
        title: 'Your data is erased',
        text: 'Only order records stay, for 90 days, with no names, phones or addresses.',
      },
    },
    word: 'DELETE',
    typeWord: 'To continue, type %{word}',
    lastWarning: 'This shop and its account will be deleted on every phone. This cannot be undone.',
    passcodeHint: 'The one that you sign in with.',
    action: 'Delete my account',
    done: 'Your account has been deleted',
    blocked: {
      title: 'The account cannot be deleted yet',
      delivery:
        'This delivery is still active. Open it to follow it, or to cancel it before pickup.',
      order: 'You are still delivering this order. Open it and mark it delivered first.',
    },
  },
};
