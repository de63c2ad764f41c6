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
  collectedBy: { seller: 'Cash you took', drivers: 'Drivers took' },

  settlement: {
    title: 'With the delivery company',
    outsideOrders: {
      one: 'Includes 1 outside order',
      other: 'Includes %{formattedCount} outside orders',
    },
    collected: 'Collected by drivers',
    fees: 'Less drivers’ fees',
    companyOwes: 'Owed to you',
    shopOwes: 'You owe',
    even: 'Nothing to settle',
  },

  rows: { title: 'Behind these figures', bySeller: 'By you' },

  empty: {
    title: 'Nothing delivered on this day',
    message: 'An order counts here on the day that it reaches the customer.',
  },
};
