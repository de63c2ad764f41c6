export const cash = {
  title: 'Cash summary',
  subtitle: 'What was delivered, day by day',

  week: {
    range: '%{first} – %{last}',
    sales: 'Sales %{amount}',
    noSales: 'No sales in these seven days',
    chart: 'Sales by day',
    earlier: 'Earlier week',
    later: 'Later week',
  },

  delivered: { one: '1 order delivered', other: '%{formattedCount} orders delivered' },
  sales: 'Sales in the app, without delivery fees',
  collected: { title: 'All cash collected', hint: 'With delivery fees and outside orders' },
  collectedBy: { seller: 'Cash you took', drivers: 'Drivers took' },

  settlement: {
    title: 'With the delivery company',
    outsideOrders: {
      one: 'Includes 1 outside order',
      other: 'Includes %{formattedCount} outside orders',
    },
    collected: 'Collected by drivers',
    fees: 'Less drivers’ fees',
    owedBy: {
      company: 'Yours from this day',
      shop: 'You owe for this day',
      nobody: 'Nothing from this day',
    },
  },

  rows: { title: 'Behind these figures', bySeller: 'By you', fee: 'Fee %{fee}' },

  balance: {
    title: 'Company balance',
    owedBy: {
      company: 'The company owes you',
      shop: 'You owe the company',
      nobody: 'You and the company are even',
    },
    lastPayment: 'Last payment: %{day}',
    noPayment: 'No payment recorded yet',
    deliveries: { one: '1 delivery', other: '%{formattedCount} deliveries' },
    cashLessFees: '%{cash} less %{fees} in fees',
    received: 'Cash received',
    paid: 'Cash paid',
    empty: {
      title: 'Nothing to settle yet',
      message: 'The cash that drivers collect adds up here, less their fees.',
    },
  },
  payment: {
    title: 'Record a payment',
    subtitle: 'This only records cash. Nothing is paid in the app.',
    received: 'I received',
    paid: 'I paid',
    amount: 'Amount',
    note: 'Note',
    noteExample: 'The receipt’s number',
    submit: 'Record it',
    recordedEarlier: 'Your earlier try had recorded %{amount}. Tap it to remove it if it is wrong.',
  },
  removal: {
    title: 'Remove this payment?',
    message: 'The balance will no longer count it.',
    confirm: 'Remove it',
    keep: 'Keep it',
  },
  statement: {
    title: 'Statement with the delivery company',
    share: 'Share a statement',
    submit: 'Share as a PDF',
    periods: {
      sincePayment: 'Since the last payment',
      week: 'The last seven days',
      month: 'This month',
      lastMonth: 'Last month',
    },
    opening: 'Opening balance',
    closing: 'Closing balance',
    owedBy: {
      company: 'The company owes the shop',
      shop: 'The shop owes the company',
      nobody: 'Nothing is owed',
    },
  },
  warning: {
    companyOwes: 'The delivery company still owes you %{amount}',
    shopOwes: 'You still owe the delivery company %{amount}',
    message: 'Settle it or share a statement first. You cannot see it once the account is deleted.',
  },

  empty: {
    title: 'Nothing delivered on this day',
    message: 'An order counts here on the day that it reaches the customer.',
  },
};
