import * as fc from 'fast-check';
import { expect, it } from 'vitest';
import { dueReader } from '../src/data/dues';
import { balanceOf } from '../src/domain/bill/balance';
import { Refusal } from '../src/domain/problems';
import { withProgress } from '../src/domain/series/periods';
import { addBill, deleteBill, setInstalments } from '../src/services/bills';
import { deletePayment, payBills } from '../src/services/payments';
import { bringBack, createNextBill, pauseUntil, setSeriesEnd, skipBills, skipPeriod } from '../src/services/series';
import { undo } from '../src/services/undo';
import { BILL, openHome } from './support/home';
import { dueOf, Model, paidOf, partsOf, Refused, REPEATS, shifted } from './support/model';

/** Each takes the step's random values, and gives what the app does and what the model does. */
const ACTIONS = {
  wait: ({ home, model, days }) => [
    () => home.travelTo(shifted(home.today(), Math.abs(days))),
    () => model.wait(Math.abs(days)),
  ],
  pay: ({ home, model, bill, id, amount, isFinal, answers: { surplus } }) => [
    () => home.pay(id, amount, { isFinal, surplus }),
    () => model.pay(bill, amount, { isFinal, surplus }),
  ],
  payOff: ({ ports, model, bill, id }) => [
    () => payBills(ports, [id]),
    () => bill.amount > paidOf(bill) && model.pay(bill, bill.amount - paidOf(bill), {}),
  ],
  deletePayment({ ports, model, bill, payments, pick }) {
    const payment = bill.payments[pick % bill.payments.length];
    const twins = payments.filter((each) => describePayment(each) === describeModelPayment(payment ?? {}));
    return twins.length === 1 && [() => deletePayment(ports, twins[0].id), () => model.deletePayment(bill, payment)];
  },
  reprice: ({ home, model, bill, id, amount, answers }) =>
    amount !== bill.amount && [
      () => home.edit(id, { amount }, answers),
      () =>
        model.asking(answers, () => {
          if (reachesLater(model, bill, answers)) model.repriceLater(bill, amount);
          model.reprice(bill, amount);
        }),
    ],
  move: ({ home, model, bill, id, day, answers }) =>
    day !== dueOf(bill) && [
      () => home.edit(id, { dueDate: day }, answers),
      () =>
        model.asking(answers, () => {
          model.move(bill, day);
          if (reachesLater(model, bill, answers) && day !== bill.period)
            model.restart(bill, day, model.repeat, answers);
        }),
    ],
  reschedule: ({ home, model, bill, id, repeat, answers }) =>
    repeat !== model.repeat && [
      () => home.edit(id, { recurrence: repeat }, answers),
      () => model.asking(answers, () => model.restart(bill, bill.period, repeat, answers)),
    ],
  split({ ports, model, bill, id, day, answers }) {
    const third = Math.floor(bill.amount / 3);
    const parts = [third, third, bill.amount - 2 * third].map((amount, index) => ({
      day: shifted(day, 20 * index),
      amount,
    }));
    return [
      () => setInstalments(ports, id, parts, answers),
      () => model.asking(answers, () => (bill.parts = structuredClone(parts))),
    ];
  },
  end({ ports, model, seriesId, day, pick, answers }) {
    const [endDate, endCount] = [pick % 3 === 0 ? day : null, pick % 3 === 1 ? 1 + (pick % 7) : null];
    return [
      () => setSeriesEnd(ports, seriesId, { endDate, endCount }, answers),
      () => model.asking(answers, () => model.end(endDate, endCount, answers)),
    ];
  },
  skip: ({ ports, model, bill, id }) => [() => skipBills(ports, [id]), () => model.skip(bill)],
  skipExpected({ ports, model, seriesId, pick }) {
    const period = model.expected('9', 3)[pick % 3];
    return period && [() => skipPeriod(ports, seriesId, period), () => model.skips.push(period)];
  },
  pause: ({ ports, model, seriesId, day }) => [() => pauseUntil(ports, seriesId, day), () => model.pause(day)],
  bringBack({ ports, model, seriesId, pick, answers }) {
    const period = model.skips[pick % model.skips.length];
    return (
      period && [
        () => bringBack(ports, seriesId, [period], answers),
        () => model.asking(answers, () => model.bringBack(period)),
      ]
    );
  },
  delete: ({ ports, model, bill, id }) => [() => deleteBill(ports, id), () => model.delete(bill)],
  createNext: ({ ports, model, latestId, answers }) => [
    () => createNextBill(ports, latestId, answers),
    () => model.asking(answers, () => model.createNext(answers)),
  ],
};

const reachesLater = (model, bill, { scope }) => scope === 'later' && (model.next() || bill !== model.bills.at(-1));
const describePayment = ({ amount, paidOn, automatic, replacedAmount }) =>
  `${amount} ${paidOn} ${automatic} ${replacedAmount}`;
const describeModelPayment = ({ amount, day, automatic, replaced = null }) =>
  `${amount} ${day} ${automatic} ${replaced}`;

function modelView(model, horizon) {
  const bills = model.bills.map((bill) => {
    const paid = paidOf(bill);
    const nearest = Number((BigInt(paid) * 1000n) / BigInt(bill.amount) + 5n);
    return {
      period: bill.period,
      dueDate: dueOf(bill),
      amount: bill.amount,
      remaining: Math.max(bill.amount - paid, 0),
      progress: paid >= bill.amount ? 100 : paid === 0 ? 0 : Math.min(99, Math.max(1, Math.floor(nearest / 10))),
      status: paid >= bill.amount ? 'paid' : dueOf(bill) < model.today ? 'overdue' : paid > 0 ? 'partial' : 'unpaid',
      payments: bill.payments.map(describeModelPayment).sort(),
    };
  });
  const expected = model.expected(horizon).map((day) => ({ day, amount: model.amount, open: model.amount }));
  const dues = [...model.bills.flatMap(partsOf), ...expected].filter(({ day }) => day <= horizon);
  return {
    bills,
    dues: dues.map(({ day, amount, open }) => `${day} ${amount} ${open}`).sort(),
    owed: dues.reduce((sum, { open }) => sum + open, 0),
  };
}

async function appView(home, { bills, payments }, horizon) {
  const range = { from: '2020-01-01', to: horizon };
  const [dues, totals] = await home.ports.db.read((sql) => {
    const reader = dueReader(sql, range, home.today());
    return Promise.all([reader.list(range), reader.totals(range)]);
  });
  return {
    bills: bills.map((bill) => ({
      period: bill.period,
      dueDate: bill.dueDate,
      amount: bill.amount,
      remaining: bill.remaining,
      progress: balanceOf(bill, bill.paidAmount, home.today()).progress,
      status: bill.status,
      payments: payments
        .filter(({ billId }) => billId === bill.id)
        .map(describePayment)
        .sort(),
    })),
    dues: dues.map(({ day, amount, remaining }) => `${day} ${amount} ${remaining}`).sort(),
    owed: totals[0]?.remaining ?? 0,
  };
}

async function expectAgreement(home, model) {
  const stored = await home.household();
  stored.bills.sort((a, b) => a.period.localeCompare(b.period));
  const horizon = shifted(model.today, 200);
  expect(await appView(home, stored, horizon)).toEqual(modelView(model, horizon));
  expect(stored.bills.map(({ nextBillId }) => nextBillId)).toEqual(
    stored.bills.map((_, index) => stored.bills[index + 1]?.id ?? null),
  );
  // What each write kept up step by step is what a restore would work out from the whole history.
  expect(stored.series).toEqual(withProgress(stored.series, stored.bills));
  return stored;
}

/** Resolves to the app's outcome, or to null when both refuse. */
async function inBoth([inApp, inModel]) {
  const outcome = await inApp().catch((error) => (error instanceof Refusal ? null : Promise.reject(error)));
  if (outcome) inModel();
  else expect(inModel).toThrow(Refused);
  expect(outcome?.question).toBeUndefined();
  return outcome;
}

const steps = fc.record({
  action: fc.constantFrom('wait', 'wait', 'pay', ...Object.keys(ACTIONS)),
  pick: fc.nat(1000),
  days: fc.integer({ min: -70, max: 100 }),
  amount: fc.oneof(fc.constantFrom(3000, 9000), fc.integer({ min: 3, max: 40_000 })),
  repeat: fc.constantFrom(...REPEATS),
  isFinal: fc.boolean(),
  thenUndo: fc.constantFrom(false, false, false, false, true),
  answers: fc.record({
    scope: fc.constantFrom('this', 'later'),
    passed: fc.constantFrom('owed', 'next'),
    surplus: fc.constantFrom('overpay', 'later'),
    alreadyPaid: fc.boolean(),
    removal: fc.constant(true),
  }),
});

it('stores what an independent model derives day by day, after any actions and absences', async () => {
  await fc.assert(
    fc.asyncProperty(
      steps,
      fc.boolean(),
      fc.array(steps, { maxLength: 30, size: 'max' }),
      async (first, autopay, later) => {
        const home = await openHome({ today: '2027-01-29' });
        const { ports } = home;
        const anchor = shifted(home.today(), first.days);
        const terms = { amount: first.amount, autopay, endDate: null, endCount: first.pick % 4 === 1 ? 6 : null };
        let model = new Model({
          ...terms,
          today: home.today(),
          anchor,
          repeat: first.repeat,
          monthDay: Number(anchor.slice(8)),
        });
        const begun = await inBoth([
          () =>
            addBill(ports, 'first', { ...BILL, ...terms, dueDate: anchor, recurrence: first.repeat }, first.answers),
          () => model.asking(first.answers, () => model.begin(first.answers)),
        ]);
        if (!begun) return;
        model.catchUp();

        for (const step of later) {
          const { bills, payments, series } = await expectAgreement(home, model);
          if (bills.length === 0) return;
          ports.clock = new Date(ports.clock.getTime() + 1000);
          // Mostly the last few, where the rules are.
          const index = Math.max(bills.length - 1 - (step.pick % (step.pick % 5 ? 3 : 50)), 0);
          const { id } = bills[index];
          const before = new Model(model);
          const both = ACTIONS[step.action]({
            ...step,
            home,
            ports,
            model,
            id,
            bill: model.bills[index],
            seriesId: series[0].id,
            latestId: bills.at(-1).id,
            day: shifted(model.today, step.days),
            payments: payments.filter(({ billId }) => billId === id),
          });
          const outcome = both && (await inBoth(both));
          if (outcome?.changes && step.thenUndo) await undo(ports, outcome);
          if (!outcome || (outcome.changes && step.thenUndo)) model = before;
          model.catchUp();
        }
        await expectAgreement(home, model);
      },
    ),
    { numRuns: Number(process.env.RUNS ?? 80) },
  );
});
