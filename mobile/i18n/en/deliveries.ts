export const deliveries = {
  title: 'My deliveries',
  detailTitle: 'Delivery',
  outsideOrder: 'Outside order',
  driver: 'Driver',
  customer: 'Customer',
  viewOrder: 'View the order',
  viewDelivery: 'View the delivery',
  readyAgain: 'The order is ready again. Request another driver, or deliver it yourself.',
  stepToCome: 'Not yet',

  state: {
    confirming: 'Confirming',
    requested: 'Requested',
    assigned: 'Driver assigned',
    picked_up: 'Picked up',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    failed: 'Failed',
  },
  headline: {
    confirming: 'Confirming with the company',
    requested: 'Looking for a driver',
    assigned: 'The driver is coming to your shop',
    picked_up: 'On the way to the customer',
    delivered: 'Delivered to the customer',
    cancelled: 'The delivery was cancelled',
    failed: 'The delivery failed',
  },
  advice: {
    confirming: 'A driver may already be booked, so do not send another. We will tell you.',
    requested: 'We will tell you as soon as one is assigned.',
    assigned: 'Have the order packed and ready.',
    picked_up: 'The driver has the order.',
    delivered: 'It counts in your cash summary.',
    cancelled: 'No driver is coming for it.',
    failed: 'The company could not complete it.',
  },
  money: {
    fee: 'Driver’s fee',
    agreedFee: 'Customer’s delivery fee',
    cash: 'Cash to collect',
    collected: 'Cash collected',
    yours: 'Yours after the fee',
    youPay: 'You pay the company',
  },

  list: {
    active: {
      zero: 'None in progress',
      one: '1 in progress',
      other: '%{formattedCount} in progress',
    },
    earlier: 'Earlier',
    fee: 'Fee %{fee}',
    none: {
      title: 'No deliveries yet',
      message: 'Request a driver from a ready order, or send an order that you took yourself.',
    },
    notApproved: {
      title: 'Deliveries start after approval',
      message: 'Once your shop is approved, you can request drivers and follow them here.',
    },
  },

  send: {
    title: 'Send order to driver',
    subtitle: 'An order taken outside the app',
    afterApproval: 'Available after approval',
    whileSuspended: 'Not available while suspended',
    name: 'Customer’s name',
    phone: 'Customer’s phone',
    address: 'Address',
    addressExample: 'District and nearest landmark',
    pin: 'Customer’s location',
    paste: 'Map link or coordinates',
    pasteHint: 'Paste the location that the customer sent, and the pin is placed for you.',
    pasteProblems: {
      no_coordinates: 'Paste a map link, or two numbers such as 33.3152, 44.3661',
      link_without_coordinates:
        'This link holds no coordinates. Open it and copy them, or place the pin by hand.',
      several_places: 'This holds more than one place. Paste only the customer’s location.',
    },
    cashHint:
      'Everything that the customer hands the driver, delivery included. Enter 0 if it is paid.',
    note: 'Note for the driver',
    again: 'Send it again',
    submit: 'See the fee',
  },

  quote: {
    title: 'Request driver',
    asking: 'Getting the fee',
    validFor: 'Valid for %{time}',
    feeChanged: 'The fee has changed from %{fee} to',
    confirmNewFee: 'Confirm the new fee',
    deliverMyself: 'Deliver myself',
    unanswered: {
      title: 'Your request may have gone through',
      message:
        'The connection dropped before the answer came. Trying again never books a second driver.',
      action: 'Try again',
      beforeLeaving: 'Look in My deliveries before you send this order again.',
      leave: 'Leave the form',
      stay: 'Stay here',
    },
    samePhone: {
      title: 'A delivery to this phone is already in progress',
      message: 'Go on only if this is another order.',
      confirm: 'Book another driver',
    },
    orderChanged: {
      title: 'This order has changed',
      message: 'It is no longer waiting for a driver.',
    },
  },

  cancel: {
    action: 'Cancel delivery',
    title: 'Cancel this delivery?',
    message: 'We will ask the company to call off the driver. You can request another afterwards.',
    confirm: 'Yes, cancel it',
    keep: 'Keep the delivery',
  },

  failures: {
    courier_refused: 'The delivery company cannot take this trip now. No driver was booked.',
    courier_unreachable: 'The delivery company did not answer. No driver was booked.',
    cancel_refused: 'The company refused to cancel. The delivery goes ahead.',
    cancel_unanswered: 'The company did not answer, so the driver may still come. Try again.',
    too_late_to_cancel: 'It is too late to cancel this delivery.',
  },
};
