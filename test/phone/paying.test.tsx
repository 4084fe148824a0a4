import { screen } from '@testing-library/react-native';
import { addBill, answer, disk, flip, launch, named, pay, sees, stored, tap, type, user, wait } from './phone';

const DENTIST = { title: 'Dentist', amount: '1800', due: '2027-01-10' };

/** Stands in for a native view. */
function view(...children) {
  const self = { contains: (other) => other === self || children.includes(other) };
  return self;
}

/** A touch as the responder system hands it to the guard. Tells whether it may go on to its target. */
function reaches(target, timestamp, pageY = 300) {
  const { onStartShouldSetResponderCapture, onTouchEnd } = screen.getByTestId('tap-guard').props;
  const event = { target, nativeEvent: { pageX: 100, pageY, timestamp } };
  const isTaken = onStartShouldSetResponderCapture(event);
  onTouchEnd(event);
  return !isTaken;
}

test('a second tap reaches the same control or one elsewhere, but not one that the first uncovered', async () => {
  await launch();
  const icon = view();
  const [arrow, uncovered] = [view(icon), view()];
  expect([reaches(arrow, 1000), reaches(icon, 1100), reaches(arrow, 1200)]).toEqual([true, true, true]);
  expect([reaches(uncovered, 1400), reaches(uncovered, 1700), reaches(uncovered, 2000)]).toEqual([false, false, false]);
  expect([reaches(uncovered, 2600), reaches(view(), 2700, 350)]).toEqual([true, true]);
});

test('a plan is made, and a tap that paid a part cannot be repeated at once', async () => {
  await launch();
  await addBill(DENTIST);
  await tap('Pay in instalments');
  await type('Number of parts', '12');
  await tap(/^Part 1, /);
  await type('Amount of part 1', '200');
  await tap('Save');
  named('Part 12, Dec 10, $100.00, Due');

  const button = view();
  expect(reaches(button, 10_000)).toBe(true);
  await tap('Pay $200.00 due Jan 10');
  named('Part 1, Jan 10, $200.00, Covered');
  expect([reaches(button, 10_200), reaches(button, 11_000)]).toEqual([false, true]);
});

test('a final amount can be handed on to later bills', async () => {
  await launch();
  await addBill({ title: 'Rent', amount: '900', due: '2027-01-10', recurrence: 'Monthly' });
  await tap('Record Payment');
  await type('Amount', '950');
  await flip('This is the final amount');
  await flip('Also for later bills');
  await tap('Save');
  expect(stored('SELECT amount FROM bills')).toEqual([{ amount: 95000 }, { amount: 95000 }]);
});

test.each([
  ['runs out', () => wait(11_000)],
  ['is dismissed', () => tap('Dismiss')],
  ['gives way to another', () => pay('5')],
])('a deleted payment’s receipt comes back with Undo, and goes for good when the toast %s', async (_, end) => {
  const receiptFiles = () => [...disk.keys()].filter((path) => /receipts\/.*\.pdf$/.test(path));
  async function deletePayment() {
    await tap(/^Payment of/);
    await tap('Delete Payment');
    await answer('Delete');
  }
  await launch();
  await addBill(DENTIST);
  await tap('Record Payment');
  user.picks = { 'receipt.pdf': '%PDF-1.4' };
  await tap(/file/i);
  await tap('Save');

  await deletePayment();
  await tap('Undo');
  sees('Undone.');
  await wait(11_000);
  await deletePayment();
  expect(receiptFiles()).toHaveLength(1);
  await end();
  expect(receiptFiles()).toEqual([]);
});
