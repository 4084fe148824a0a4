import { backupOf } from '../test/support/backups';
import { splitInto } from './billPage';
import { expect, test } from './fixtures';

const BILLS = backupOf(
  ['Gas', 'Rent', 'Water', 'Phone', 'Bins', 'Gym'].map((title, index) => ({
    title,
    amount: 100 + index,
    dueDate: '2027-01-08',
  })),
);

async function middleOf(locator) {
  await locator.click({ trial: true });
  const { x, y, width, height } = await locator.boundingBox();
  return [x + width / 2, y + height / 2];
}

/** Stops the clock, so that however slow the machine is, a tap that follows is the second half of a double tap. */
async function inOneMoment(page, taps) {
  await page.clock.pauseAt(await page.evaluate(() => Date.now() + 3000));
  await taps(async (locator) => {
    await expect
      .poll(() => page.clock.runFor(5).then(() => locator.first().isVisible()), { intervals: [200] })
      .toBe(true);
  });
  await page.clock.resume();
}

/** Puts a control under that point, as a phone of another size would. */
function moveUnder(locator, [x, y]) {
  return locator.evaluate(
    (element, point) => {
      const { left, top, width, height } = element.getBoundingClientRect();
      element.style.translate = `${point.x - left - width / 2}px ${point.y - top - height / 2}px`;
      for (let each = element; each.getAttribute('role') !== 'main'; each = each.parentElement) each.style.zIndex = 1;
    },
    { x, y },
  );
}

for (const hasTouch of [false, true]) {
  test.describe(hasTouch ? 'with a finger' : 'with a mouse', () => {
    test.use({ hasTouch });
    const tapAt = (page, point) => (hasTouch ? page.touchscreen.tap(...point) : page.mouse.click(...point));

    test('a double tap on a Home row opens the bill and does not pay it', async ({ app, page }) => {
      await app.restore(BILLS);
      const point = await middleOf(app.button(/^Gym, /));
      await inOneMoment(page, async (shows) => {
        await tapAt(page, point);
        await shows(app.group('Remaining: $105.00'));
        await moveUnder(app.button('Mark Paid in Full'), point);
        await tapAt(page, point);
      });
      await app.pay('5');
      await expect(app.group('Remaining: $100.00')).toBeVisible();
      await expect(app.button(/^Payment of/)).toHaveCount(1);
    });

    test('a double tap on Delete in a payment’s confirmation records nothing', async ({ app, page }) => {
      await app.addBill({ title: 'Water', amount: '120' });
      await app.pay('50');
      await app.tap(/^Payment of/);
      await app.tap('Delete Payment');
      const point = await middleOf(app.dialog().getByRole('button', { name: 'Delete' }));
      await inOneMoment(page, async (shows) => {
        await tapAt(page, point);
        await shows(app.group('Remaining: $120.00'));
        await moveUnder(app.button('Mark Paid in Full'), point);
        await tapAt(page, point);
      });
      await app.pay('5');
      await expect(app.group('Remaining: $115.00')).toBeVisible();
    });

    test('a double tap pays one instalment, and a later tap the next', async ({ app, page }) => {
      await app.addBill({ title: 'Dentist', amount: '1800', due: '2027-01-10' });
      await splitInto(app, '12');
      const point = await middleOf(app.button('Pay $150.00 due Jan 10'));
      await inOneMoment(page, async (shows) => {
        await tapAt(page, point);
        await shows(app.button('Pay $150.00 due Feb 10'));
        await tapAt(page, point);
      });
      await app.pay('5');
      await app.tap('Pay $145.00 due Feb 10');
      await expect(app.group('Remaining: $1,500.00')).toBeVisible();
    });

    test('quick taps on the same control, and on the one beside it, all count', async ({ app, page }) => {
      await app.restore(BILLS);
      await app.tab('Statistics');
      const [month, year] = [await middleOf(app.button('Next month')), await middleOf(app.button('Next year'))];
      await inOneMoment(page, async () => {
        for (const point of [month, month, month, year, month]) await tapAt(page, point);
      });
      await expect(app.group('Month')).toContainText('May 2028');
    });
  });
}

test('a row can be paid while the one before it is still being stored', async ({ app }) => {
  await app.restore(BILLS);
  const buttons = app.button(/^Pay .*(Rent|Water)/);
  await expect(buttons).toHaveCount(2);
  await buttons.evaluateAll((all) => all.forEach((button) => button.click()));
  await expect(app.region('Recently paid')).toContainText('2 bills · $203.00');
});

test('the keyboard works at once on what a tap has uncovered', async ({ app, page }) => {
  await app.restore(BILLS);
  const point = await middleOf(app.button(/^Gym, /));
  await inOneMoment(page, async (shows) => {
    await page.mouse.click(...point);
    await shows(app.group('Remaining: $105.00'));
    await moveUnder(app.button('Mark Paid in Full'), point);
    await app.button('Mark Paid in Full').press('Enter');
  });
  await expect(app.group('Remaining: $0.00')).toBeVisible();
});

test('a toast has room of its own, and the new payment is in sight above it', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await app.addBill({ title: 'Water', amount: '120' });
  await app.pay('50');
  await expect(app.button(/^Payment of \$50.00/)).toBeInViewport({ ratio: 1 });

  const controlsUnderToast = () =>
    page.getByRole('status').evaluate((toast) => {
      const { left, right, top, bottom } = toast.getBoundingClientRect();
      return [top + 1, (top + bottom) / 2, bottom - 1]
        .flatMap((y) => document.elementsFromPoint((left + right) / 2, y))
        .filter((element) => !toast.contains(element) && element.matches('button, [tabindex]'))
        .map((element) => element.outerHTML.slice(0, 200));
    });
  await expect.poll(controlsUnderToast).toEqual([]);
  await app.back();
  await expect(page.getByRole('tablist')).toBeVisible();
  await expect.poll(controlsUnderToast).toEqual([]);
});

test('a failed Save brings the first error into view, whatever kind of field has it', async ({ app, page }) => {
  await page.setViewportSize({ width: 390, height: 500 });
  await app.tap('Add Bill');
  await app.tap('Company, notes and reminders');
  await page.getByRole('radiogroup', { name: 'Reminders' }).getByRole('radio', { name: 'Custom' }).click();
  for (const box of await page.getByRole('checkbox').all()) await box.uncheck();
  await app.tap('Save');
  await expect(app.text('Enter a title.')).toBeInViewport({ ratio: 1 });

  await app.fill({ Amount: '5', Title: 'Vet' });
  await expect(app.text(/^Choose at least one day/)).not.toBeInViewport();
  await app.tap('Save');
  await expect(app.text(/^Choose at least one day/)).toBeInViewport({ ratio: 1 });
});
