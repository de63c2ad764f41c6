export const notifications = {
  title: 'Notifications',
  unreadCount: { zero: 'You are up to date', one: '1 unread', other: '%{formattedCount} unread' },
  unread: 'Unread',
  markAllRead: 'Mark all read',
  empty: {
    title: 'No notifications yet',
    message: 'New orders, delivery updates and notes from Warraq appear here.',
  },
  note: { title: 'Note from Warraq', sender: 'The Warraq team' },
};
