import { backupOf, SAMPLE_BILLS } from '../test/support/backups';
import { graveViolations } from './axe';
import { expect, test } from './fixtures';
import { layoutFaults } from './layoutFaults';
import { tour } from './tour';
import { TOUR_DAY } from './tourHousehold';

test.use({ now: new Date(`${TOUR_DAY}T10:00:00-08:00`) });

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious or critical accessibility violation in ${colorScheme}`, async ({
    app,
    page,
    provider,
  }) => {
    test.slow();
    await page.emulateMedia({ colorScheme });
    await tour(app, provider, {}, async (screen) => {
      // Colours are judged once fades have ended.
      await page.waitForTimeout(300);
      expect.soft(await graveViolations(app), screen).toEqual([]);
    });
  });
}

for (const [width, textSize] of [
  [320, '100%'],
  [320, '200%'],
  [1024, '100%'],
]) {
  test(`nothing runs off the screen, and no amount breaks, at ${width} wide with text at ${textSize}`, async ({
    app,
    page,
    provider,
  }) => {
    await page.setViewportSize({ width, height: 720 });
    await page.addStyleTag({ content: `html { font-size: ${textSize} }` });
    await tour(app, provider, { extremes: true }, async (screen) => {
      const { outside, split } = await page.evaluate(layoutFaults);
      expect.soft([...outside, ...split.filter(({ text }) => /^\$[\d,.]+$/.test(text))], screen).toEqual([]);
    });
  });
}

test('no tab breaks an amount of any length at 320 wide', async ({ app, page }) => {
  await page.setViewportSize({ width: 320, height: 720 });
  for (const amount of [8888.88, 88_888.88, 888_888.88]) {
    await app.restore(backupOf([{ title: 'Roof', amount, dueDate: TOUR_DAY }]));
    for (const tab of ['Home', 'Bills', 'Calendar', 'Statistics']) {
      await app.tab(tab);
      await expect(app.button(new RegExp(amount.toLocaleString('en-US'))).first()).toBeVisible();
      expect.soft((await page.evaluate(layoutFaults)).split, `${amount} on ${tab}`).toEqual([]);
    }
  }
});

for (const locale of ['de-DE', 'es-ES']) {
  test.describe(locale, () => {
    test.use({ locale, viewport: { width: 320, height: 720 } });

    test('no text is cut off or breaks in the middle of a word at 320 wide', async ({ app, page, provider }) => {
      await tour(app, provider, { language: locale.slice(0, 2), currency: 'EUR' }, async (screen) => {
        expect.soft(await page.evaluate(layoutFaults), screen).toEqual({ outside: [], cut: [], split: [] });
      });
    });
  });
}

test('the Tab key never reaches a covered screen', async ({ app, page }) => {
  await app.restore(backupOf(SAMPLE_BILLS));
  await app.tab('Bills');
  for (const open of [() => app.tab('Home'), () => app.openBill('Rent')]) {
    await open();
    for (let presses = 0; presses < 30; presses += 1) {
      await page.keyboard.press('Tab');
      await expect(page.locator('[aria-hidden="true"] :focus')).toHaveCount(0, { timeout: 500 });
    }
  }
});
