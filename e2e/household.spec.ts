import { monthsBetween } from '../src/domain/calendar/days';
import { ENTERED_ON } from '../test/support/household';
import { morningOf, reopenOn } from './clock';
import { expect, test } from './fixtures';

test.use({ now: morningOf(ENTERED_ON) });
test.describe.configure({ timeout: 300_000 });

/** Counts taps as on a phone. Typing is free; a date costs one to open, one for each month on and one for the day. */
function thumb(app) {
  const own = {
    taps: 0,
    async on(control) {
      own.taps += 1;
      await control.click();
    },
    tap: (name) => own.on(app.button(name)),
    choose: (name) => own.on(app.page.getByRole('radio', { name, exact: true })),
    async type(name, text) {
      const field = app.field(name);
      if (!(await field.evaluate((element) => element === document.activeElement))) await own.on(field);
      await field.fill(text);
    },
    async date(name, day) {
      own.taps += 2 + monthsBetween(ENTERED_ON, `2027-${day}`);
      await app.field(name).fill(`2027-${day}`);
    },
  };
  return own;
}

async function enterHousehold(app) {
  const user = thumb(app);
  const autopay = () => user.on(app.toggle('Autopay'));
  const custom = () => user.choose('Custom');
  const bills = [
    ['Rent', '725', '01-15', custom, () => user.choose('Twice a month')],
    ['Electricity', '96.40', '01-18'],
    ['Water', '142.75', '01-31'],
    ['Bins', '57.30', '01-28', custom],
    ['Car insurance', '618', '02-20'],
    ['Credit card', '140', '01-25'],
    ['Internet', '64.99', '01-12', autopay],
    ['Phone', '88.20', '01-22', autopay],
    ['Car loan', '312.55', '01-09', autopay, () => user.choose('By count'), () => user.type('Number of bills', '4')],
    ['Daycare', '210', '01-11', autopay],
    ['Gym', '24', '01-08', autopay, () => user.choose('Every 2 weeks')],
    ['Streaming', '15.49', '01-27', autopay],
    ['Music', '10.99', '02-03', autopay],
    ['Cloud storage', '99.99', '03-14', autopay],
    ['Dentist', '1800', '01-10'],
  ];
  await user.tap('Add Bill');
  for (const [title, amount, due, ...steps] of bills) {
    await expect(app.field('Title')).toHaveValue('');
    await user.tap(title);
    await expect(app.field('Amount')).toBeFocused();
    await user.type('Amount', amount);
    await user.date('Due date', due);
    for (const step of steps) await step();
    await user.tap(title === 'Dentist' ? 'Save' : 'Save and add another');
  }
  await user.tap('Pay in instalments');
  await user.type('Number of parts', '12');
  await user.tap('Save');
  await app.button(/^Pay \$150.00/).waitFor();
  console.log(`Entering the household took ${user.taps} taps.`);
  expect.soft(user.taps).toBeLessThanOrEqual(90);

  await app.back();
  await app.tap(/^When is your payday/);
  await app.fill({ 'Next payday': '2027-01-15', Amount: '2100' });
  await app.choose('Every 2 weeks');
  await app.tap('Save');
  await app.region('Before payday').waitFor();
}

test('the household is entered in 90 taps, and shows its figures then and after ten weeks away', async ({
  app,
  page,
}) => {
  await enterHousehold(app);
  await expect(app.button(/^Before payday: \$761.54, 5 due/)).toBeVisible();
  await expect(app.group('By autopay: $611.54')).toBeVisible();
  await app.tab('Statistics');
  for (const figure of [
    /^Overdue total: \$0.00/,
    /^Total for January: \$2,470.68, 15 /,
    /^Upcoming total: \$3,440.67, 19 /,
    /^All of 2027, \$38,291.84, 200 /,
  ])
    await expect(app.button(figure)).toBeVisible();
  await app.tab('Calendar');
  await app.tap('Next month');
  await expect(app.button(/^Month total, \$3,834.62, 17 /)).toBeVisible();
  await app.choose('Pay periods');
  await expect(app.region('Jan 15 – Jan 28')).toContainText(/\$533.61.*\$1,566.39/);

  await reopenOn(page, '2027-03-20');
  await expect(app.region('Recorded by autopay')).toContainText('29 payments · $3,705.97');
  await expect(app.region('Overdue')).toContainText('16 due on 14 bills · $5,462.25');
  await expect(app.button(/^Before payday: \$5,900.45, 19 due/)).toBeVisible();
});

test('a month of its upkeep takes 20 taps, and leaves nothing overdue', async ({ app, page }) => {
  await enterHousehold(app);
  const dueDays = { Rent: [1, 15], Dentist: [10], Electricity: [18], 'Credit card': [25] };
  const months = [
    ['01', 'Jan', { ...dueDays, Rent: [15], Bins: [28], Water: [31] }],
    ['02', 'Feb', { ...dueDays, 'Car insurance': [20] }],
    ['03', 'Mar', { ...dueDays, 'Credit card': [] }],
  ];
  for (const [month, name, bills] of months) {
    const user = thumb(app);
    const dues = Object.entries(bills).flatMap(([title, days]) => days.map((day) => ({ title, day })));
    for (const { title, day } of dues.sort((a, b) => a.day - b.day)) {
      await reopenOn(page, `2027-${month}-${String(day).padStart(2, '0')}`);
      const nextUp = app
        .region('Next up')
        .filter({ hasText: title })
        .getByRole('button', { name: /^(Pay |Mark Paid in Full)/ });
      await user.on(nextUp.or(app.button(new RegExp(`^Pay ${title}, .*due ${name} ${day}$`))).first());
      if (month !== '01' && ['Electricity', 'Credit card'].includes(title)) {
        await user.type('Amount', title === 'Electricity' ? '96.40' : '140');
        await user.tap('Save');
      }
      await app.text(`paid on “${title}”`).waitFor();
    }
    console.log(`${name} took ${user.taps} taps.`);
    expect(user.taps).toBeLessThanOrEqual(20);
  }

  await reopenOn(page, '2027-03-20');
  await expect(app.button(/^Before payday: \$438.20, 3 due/)).toBeVisible();
  await expect(app.group('By autopay: $298.20')).toBeVisible();
  await expect(app.region('Overdue')).toContainText('0 bills');
});
