import { addDays } from '../src/domain/calendar/days';
import { amountDueNow } from '../src/domain/dues/dues';
import { en } from '../src/i18n/en';
import { savePayday } from '../src/services/paydays';
import { updateSettings } from '../src/services/settings';
import { openHome } from '../test/support/home';
import { ENTERED_ON, HOUSEHOLD_BILLS, PAYDAY } from '../test/support/household';

export const TOUR_DAY = '2027-03-12';

const LONG_TITLE = 'New roof for the top-floor flat with its garage, cellar and share of the garden';

/**
 * A backup of the test household after nine weeks, with everything paid on time but part of March's rent.
 * `extremes` adds the longest title and the largest amount.
 */
export async function tourHousehold(say, { currency = 'USD', extremes = false } = {}) {
  const home = await openHome({ today: ENTERED_ON });
  await updateSettings(home.ports, { currency });
  await savePayday(home.ports, {
    ...PAYDAY,
    name: say('paydays.usualName'),
    currency,
    anchor: '2027-01-08',
    monthDay: 8,
  });
  for (const bill of HOUSEHOLD_BILLS) {
    const [kind] = Object.entries(en.billForm.titles).find(([, title]) => title === bill.title);
    await home.add({ ...bill, title: say(`billForm.titles.${kind}`), currency });
  }

  for (let day = ENTERED_ON; day <= TOUR_DAY; day = addDays(day, 1)) {
    await home.travelTo(day);
    for (const bill of (await home.bills()).filter(({ dueDate }) => dueDate === day)) {
      if (day === '2027-02-27') await home.edit(bill.id, { amount: 1799 }, { scope: 'later' });
      if (bill.autopay) continue;
      const amount = day === '2027-03-01' ? 40000 : amountDueNow(bill, day);
      await home.pay(bill.id, amount, { method: 'bank_transfer', isFinal: bill.isEstimate });
    }
  }
  if (extremes)
    await home.pay(await home.add({ title: LONG_TITLE, amount: 999999999, currency, dueDate: '2027-02-28' }), 100);
  return home.backUp();
}
