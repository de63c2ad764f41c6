export const settings = {
  title: 'Shop settings',
  subtitle: 'What customers and drivers see',

  logo: 'Logo',
  phone: 'Shop phone',
  phoneHint: 'Customers and drivers call this. The number that you sign in with stays the same.',
  prepNote: 'Preparation note',
  prepNoteExample: 'For example: orders are ready in 20 minutes',
  prepNoteHint: 'Customers read this before they order.',

  resubmit: {
    advice: 'Correct the details, then resubmit',
    action: 'Resubmit',
    done: 'Sent for review. We will tell you the result.',
    failed: 'Not resubmitted. %{reason}',
  },

  hours: {
    title: 'Hours',
    subtitle: 'Ordering hours, in Baghdad time',
    closed: 'Closed',
    nextDay: 'next day',
    openOn: 'Open on %{day}',
    opensOn: 'Opening time on %{day}',
    closesOn: 'Closing time on %{day}',
    copy: 'Copy %{day} to all days',
    allClosed: 'Every day is closed, so no customer can order.',
    correctDay: 'Correct the times for %{day} first.',
  },

  printing: {
    subtitle: 'New prices apply to new orders only',
    toggle: 'Take print jobs',
    on: 'Customers can send you files',
    off: 'Customers cannot send files',
    blackAndWhitePage: 'B/W page',
    colourPage: 'Colour page',
    binding: 'Binding',
    bindingHint: 'Charged once a job, however many copies. Leave it empty if you do not bind.',
    example: 'Example: %{pages}, %{copies}',
    boundExample: 'The same job, with binding',
    needsPrice: 'Check the price',
  },
};
