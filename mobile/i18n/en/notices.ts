export const notices = {
  offline: 'Offline',
  waitingEdits: { one: '1 edit waiting', other: '%{formattedCount} edits waiting' },
  pending: 'Under review; you can prepare your menu',
  rejected: 'Your shop was not approved',
  resubmit: 'Edit and resubmit',
  suspended: 'Your shop is suspended and gets no new orders',
  callSupport: 'Call support',
};
