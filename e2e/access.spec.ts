import { AxeBuilder } from '@axe-core/playwright';
import { backupOf, SAMPLE_BILLS, withExtremes } from '../test/support/backups';
import { expect, test } from './fixtures';
import { tour } from './tour';

test.use({ now: new Date('2027-03-12T10:00:00-08:00') });

for (const colorScheme of ['light', 'dark']) {
  test(`no screen has a serious or critical accessibility violation in ${colorScheme}`, async ({
    app,
    page,
    provider,
  }) => {
    await page.emulateMedia({ colorScheme });
    await tour(app, provider, backupOf(SAMPLE_BILLS), async (screen) => {
      // Colours are judged once fades have ended.
      await page.waitForTimeout(300);
      const { violations } = await new AxeBuilder({ page }).analyze();
      const grave = violations.filter(({ impact }) => impact === 'serious' || impact === 'critical');
      expect
        .soft(
          grave.map(({ id, nodes }) => `${id}: ${nodes[0].html.slice(0, 200)}`),
          screen,
        )
        .toEqual([]);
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
    await tour(app, provider, backupOf(withExtremes(SAMPLE_BILLS)), async (screen) => {
      const outside = await page.evaluate(() =>
        [...document.querySelectorAll('[dir="auto"], input, select, textarea, [role="button"]')]
          .filter((element) => {
            const { left, right, width: own } = element.getBoundingClientRect();
            return own > 0 && (left < -1 || right > innerWidth + 1);
          })
          .map((element) => element.textContent || element.outerHTML.slice(0, 80)),
      );
      expect.soft(outside, screen).toEqual([]);
      const brokenAmounts = await page.evaluate(() =>
        [...document.querySelectorAll('[dir="auto"]')]
          .filter((element) => {
            const range = document.createRange();
            range.selectNodeContents(element);
            return /^\$[\d,.]+$/.test(element.textContent) && range.getClientRects().length > 1;
          })
          .map((element) => element.textContent),
      );
      expect.soft(brokenAmounts, screen).toEqual([]);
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
