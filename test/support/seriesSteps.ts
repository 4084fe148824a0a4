import { addDays, FIRST_DAY } from '../../src/domain/calendar/days';
import { payBills } from '../../src/services/payments';
import { openHome } from './home';

/** An app with shortcuts for tests of one series, whose bills go by their period in 2027: `on('02-01')`. */
export async function openWithRent(today = '2027-01-01') {
  const home = await openHome({ today });
  return Object.assign(home, {
    rent: (fields, answers) =>
      home.add({ amount: 90000, dueDate: '2027-01-01', recurrence: 'monthly', ...fields }, answers),
    on: async (day) => (await home.bills()).find(({ period }) => period === `2027-${day}`).id,
    payOff: (...ids) => payBills(home.ports, ids),
    /** Each bill as "02-01 900 unpaid", with "~" before an estimate. */
    lines: async () =>
      (await home.bills()).map(
        ({ dueDate, amount, status, isEstimate }) =>
          `${dueDate.replace('2027-', '')} ${isEstimate ? '~' : ''}${amount / 100} ${status}`,
      ),
    overdue: async () => (await home.owed(FIRST_DAY, addDays(home.today(), -1)))[0]?.remaining ?? 0,
    records: () => ({ ...home.dump(), device_state: null }),
  });
}
