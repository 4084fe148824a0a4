/** An invented household, entered on 7 January 2027. Amounts are in cents. */
export const ENTERED_ON = '2027-01-07';

export const PAYDAY = {
  id: 'pay',
  name: 'Pay',
  amount: 210000,
  currency: 'USD',
  recurrence: 'every 2 weeks',
  anchor: '2027-01-15',
  monthDay: 15,
};

const DENTIST_PLAN = Array.from({ length: 12 }, (_, index) => ({
  day: `2027-${String(index + 1).padStart(2, '0')}-10`,
  amount: 15000,
}));

export const HOUSEHOLD_BILLS = [
  ['Rent', 'Rent', 72500, 'monthly on 1 and 15', '2027-01-15'],
  ['Electricity', 'Utilities', 9640, 'monthly', '2027-01-18', { amountVaries: true }],
  ['Water', 'Utilities', 14275, 'every 3 months', '2027-01-31'],
  ['Bins', 'Utilities', 5730, 'every 2 months', '2027-01-28'],
  ['Car insurance', 'Insurance', 61800, 'every 6 months', '2027-02-20'],
  ['Credit card', 'Other', 14000, 'monthly', '2027-01-25', { amountVaries: true }],
  ['Dentist', 'Medical', 180000, 'none', '2027-01-10', { instalments: DENTIST_PLAN }],
  ['Internet', 'Internet', 6499, 'monthly', '2027-01-12', { autopay: true }],
  ['Phone', 'Phone', 8820, 'monthly', '2027-01-22', { autopay: true }],
  ['Car loan', 'Other', 31255, 'monthly', '2027-01-09', { autopay: true, endDate: '2027-04-09' }],
  ['Daycare', 'Other', 21000, 'weekly', '2027-01-11', { autopay: true }],
  ['Gym', 'Subscriptions', 2400, 'every 2 weeks', '2027-01-08', { autopay: true }],
  ['Streaming', 'Subscriptions', 1549, 'monthly', '2027-01-27', { autopay: true }],
  ['Music', 'Subscriptions', 1099, 'monthly', '2027-02-03', { autopay: true }],
  ['Cloud storage', 'Subscriptions', 9999, 'yearly', '2027-03-14', { autopay: true }],
].map(([title, category, amount, recurrence, dueDate, more]) => ({
  title,
  category,
  amount,
  recurrence,
  dueDate,
  ...more,
}));

/** Adds its bills to an app opened on that day. Resolves to their ids, by title. */
export async function enterHousehold(home) {
  const ids = {};
  for (const bill of HOUSEHOLD_BILLS) ids[bill.title] = await home.add(bill);
  return ids;
}
