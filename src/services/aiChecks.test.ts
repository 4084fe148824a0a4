import { beforeEach, describe, expect, it } from 'vitest';
import { openHome } from '../../test/support/home';
import { enterHousehold } from '../../test/support/household';
import { addDays } from '../domain/calendar/days';
import { billCautions, fitToBill, paymentCautions } from '../formats/ai/cautions';
import { describeProblem } from '../i18n/problems';
import { findLikelyDuplicate, findUnsentBill, loadBillChoices, loadBillToPay } from './aiChecks';

let home;
const said = (text) => ({ text, today: home.today(), grouping: ',' });
beforeEach(async () => void (home = await openHome()));

/** What an untouched payment draft warns of. */
async function warnings(text, billId, amount, paidOn = home.today()) {
  const around = await loadBillToPay(home.ports, billId, paidOn);
  const drafted = { ...fitToBill(said(text), amount, around.bill), paidOn };
  return paymentCautions(said(text), drafted, { ...drafted, overpaid: 0 }, around).map(describeProblem);
}
const nextOf = async (id) => (await home.bill(id)).nextBillId;

describe('a payment draft', () => {
  it('warns that the series was just paid, until half its period has gone', async () => {
    const january = await home.add({ amount: 90000, dueDate: '2027-01-10', recurrence: 'monthly' });
    expect(await warnings('paid rent 900', january, 90000)).toEqual([]);
    await home.pay(january, 90000);
    const february = await nextOf(january);
    expect(await warnings('paid rent 900', february, 90000)).toEqual([
      'This series was just paid: $900.00 on Jan 6, 2027, for the bill due Jan 10, 2027. Confirm would also pay the bill due Feb 10, 2027.',
    ]);
    await home.travelTo('2027-01-21');
    expect(await warnings('paid rent 850', february, 85000)).toHaveLength(1);
    await home.travelTo('2027-01-22');
    expect(await warnings('paid rent 900', february, 90000)).toEqual([]);
    expect(await warnings('paid rent 900 on the 6th', february, 90000, '2027-01-06')).toHaveLength(1);
    expect(await warnings('paid rent 900 on Dec 1st', february, 90000, '2026-12-01')).toEqual([]);
  });

  it('takes a weekly bill paid a week later as usual', async () => {
    const first = await home.add({ dueDate: '2027-01-06', recurrence: 'weekly', endCount: 2 });
    await home.pay(first, 12000);
    await home.travelTo('2027-01-12');
    expect(await warnings('paid rent 120', await nextOf(first), 12000)).toEqual([]);
  });

  it('warns when autopay has recorded the payment already', async () => {
    const first = await home.add({ dueDate: '2027-01-06', recurrence: 'monthly', autopay: true });
    await home.travelTo('2027-01-08');
    expect(await warnings('paid rent 120', await nextOf(first), 12000)).toEqual([
      expect.stringMatching(/just paid by autopay: \$120.00 on Jan 6/),
    ]);
  });

  it('warns of an equal payment on the bill within three days', async () => {
    const id = await home.add();
    await home.pay(id, 4500, { paidOn: '2027-01-03' });
    expect(await warnings('paid rent 45', id, 4500)).toEqual([expect.stringMatching(/already recorded/)]);
    expect(await warnings('paid rent 45', id, 4500, '2027-01-07')).toEqual([]);
    expect(await warnings('paid rent 45.01', id, 4501)).toEqual([]);
  });

  it.each([
    ['paid gas 45 euros', '2027-01-06', /You typed “euros”, but this bill is in USD/],
    ['paid gas 45 yesterday', '2026-01-05', /Jan 5, 2026, which is far from today/],
    ['paid gas 45 on 5 Jan 2026', '2027-01-05', /Jan 5, 2027, but you typed 2026/],
    ['paid gas 54', '2027-01-06', /differs from the figures you typed/],
  ])('for "%s", dated %s, says %s', async (text, paidOn, words) => {
    expect(await warnings(text, await home.add({ title: 'Gas' }), 4500, paidOn)).toEqual([
      expect.stringMatching(words),
    ]);
  });

  it.each([
    ['paid gas 45 on Dec 28th', '2026-12-28'],
    ['paid gas 45 on 5 Jan 2026', '2026-01-05'],
  ])('for "%s", dated %s, says nothing', async (text, paidOn) => {
    expect(await warnings(text, await home.add(), 4500, paidOn)).toEqual([]);
  });

  it.each([
    ['paid dentist', 'Dentist', 180000, { amount: 15000, isFinal: false }, [/instalments ask for now: \$150.00/]],
    ['paid off the dentist', 'Dentist', 180000, { amount: 180000, isFinal: false }, [/no figures, so check/]],
    ['paid dentist 1,800', 'Dentist', 180000, { amount: 180000, isFinal: false }, []],
    ['paid dentist 300', 'Dentist', 30000, { amount: 30000, isFinal: false }, []],
    ['paid electricity', 'Electricity', 9640, { amount: 9640, isFinal: false }, [/\$96.40 is only an estimate/]],
    ['paid electricity 45', 'Electricity', 4500, { amount: 4500, isFinal: false }, []],
    ['paid electricity in full, 88', 'Electricity', 8800, { amount: 8800, isFinal: true }, []],
    ['paid electricity 102.10', 'Electricity', 10210, { amount: 10210, isFinal: true }, []],
    ['paid water 150', 'Water', 15000, { amount: 15000, isFinal: false }, []],
  ])('fits "%s" to an estimate or instalments', async (text, title, amount, fitted, words) => {
    const ids = await enterHousehold(home);
    // The first bill's amount was typed, so the estimate is the one after it.
    await home.pay(ids.Electricity, 9640, { paidOn: '2026-12-01' });
    const id = { ...ids, Electricity: await nextOf(ids.Electricity) }[title];
    expect(fitToBill(said(text), amount, await home.bill(id))).toEqual(fitted);
    expect(await warnings(text, id, amount)).toEqual(words.map((pattern) => expect.stringMatching(pattern)));
  });
});

describe('a bill draft', () => {
  const GYM = { title: 'Gym', amount: 2400, currency: 'USD', dueDate: '2027-01-08', autopay: false };
  const codes = (text, fields, edits) =>
    billCautions(said(text), { ...GYM, ...fields }, { ...GYM, ...fields, ...edits }).map(({ code }) => code);

  it('warns of autopay that was not asked for, until it is switched off', () => {
    expect(codes('gym 24 from Friday', { autopay: true })).toEqual(['ai.caution.autopay']);
    expect(codes('gym 24 from Friday', { autopay: true }, { autopay: false })).toEqual([]);
    expect(codes('gym 24 from Friday', {}, { autopay: true })).toEqual([]);
    expect(codes('gym 24 from Friday, on autopay', { autopay: true })).toEqual([]);
  });

  it('warns of another currency and of the wrong year', () => {
    expect(codes('gym £24')).toEqual(['ai.caution.otherCurrency']);
    expect(codes('gym 24 due Jan 15th', { dueDate: '2026-01-15' })).toEqual(['ai.caution.farDay']);
    expect(codes('gym 24 due Dec 28th', { dueDate: '2027-12-28' })).toEqual(['ai.caution.farDay']);
    expect(codes('gym 24', { dueDate: '2026-01-15' }, { dueDate: '2027-01-15' })).toEqual([]);
    expect(codes('gym 24 monthly until June 2028', { endDate: '2028-06-30' })).toEqual([]);
  });

  it('finds a likely duplicate', async () => {
    const id = await home.add({ title: 'Water', dueDate: '2027-01-15' });
    expect((await findLikelyDuplicate(home.ports, 'water ', '2027-01-20')).id).toBe(id);
    expect(await findLikelyDuplicate(home.ports, 'Water', '2027-02-15')).toBeNull();
  });
});

describe('a bill that is named but was not sent', () => {
  const unsent = (text, action = 'unclear') => findUnsentBill(home.ports, text, { action });

  it('is found when it is more than 60 days old, the earliest first, and can be picked', async () => {
    await home.add({ title: 'Vet', dueDate: addDays(home.today(), -60) });
    await home.add({ title: 'Dentist', dueDate: addDays(home.today(), -61) });
    const id = await home.add({ title: 'Dentist', dueDate: '2026-08-01' });
    await home.add({ title: 'Dentist', dueDate: '2026-09-01' });
    for (const action of ['unclear', 'invalid', 'create_bill', 'record_payment'])
      expect(await unsent('paid the dentist 50', action)).toMatchObject({ id, reason: 'old' });
    expect(await unsent('paid the vet 50')).toBeNull();
    for (const text of ['sorted the thing', '45', "%' OR 1 --", 'я '.repeat(500)])
      expect(await unsent(text)).toBeNull();
    expect((await loadBillChoices(home.ports))[0].id).toBe(id);
  });

  it('is mentioned beside a newer namesake only when the model found none that fits', async () => {
    const id = await home.add({ dueDate: '2026-10-01' });
    await home.add();
    expect(await unsent('paid the October rent')).toMatchObject({ id });
    expect(await unsent('paid rent', 'record_payment')).toBeNull();
  });

  it('is found when it lies beyond the nearest 50', async () => {
    for (let count = 0; count < 50; count += 1) await home.add();
    await home.add({ title: 'Boiler', company: 'Otter', dueDate: '2027-09-01' });
    expect(await unsent('paid Otter 50')).toMatchObject({ title: 'Boiler', reason: 'beyondLimit' });
  });

  it('is found when it was paid lately', async () => {
    await home.pay(await home.add({ title: 'Vet' }), 12000);
    expect(await unsent('paid vet 120')).toMatchObject({ reason: 'paid', lastPaidOn: '2027-01-06' });
    expect(await unsent('vet 80 due in March', 'create_bill')).toBeNull();
  });
});
