import { backupOf } from '../test/support/backups';
import { Driver } from './driver';
import { expect, test } from './fixtures';

const BACKUP = backupOf([{ title: 'Flat', categoryId: 'rent', amount: 1250, dueDate: '2027-01-09' }]);
const GERMAN = '**/german-*.js';

test('a chosen language shows at once on every tab, with the device’s figures', async ({ app, page }) => {
  await app.restore(BACKUP);
  for (const tab of ['Bills', 'Calendar', 'Statistics', 'Settings']) await app.tab(tab);
  await app.field('Language').focus();
  await app.fill({ Language: 'Deutsch' });
  await expect(app.field('Sprache')).toBeFocused();
  await expect(app.field('Sprache')).toBeInViewport();
  await expect(page.locator('html')).toHaveAttribute('lang', 'de');

  for (const [tab, words] of [
    ['Start', 'In 3 Tagen fällig'],
    ['Rechnungen', 'In 3 Tagen fällig'],
    ['Kalender', 'Januar 2027'],
    ['Statistik', 'Miete'],
  ]) {
    await app.tab(tab);
    await expect(app.text(words).first()).toBeVisible();
    await expect(app.text('$1,250.00').first()).toBeVisible();
  }
  await expect(page.locator('#root')).not.toContainText(/January|Due in|Rent/);
});

test('a launch never shows English first, also when the database cannot open', async ({ app, context }) => {
  await app.tab('Settings');
  await app.fill({ Language: 'Deutsch' });
  await app.field('Sprache').waitFor();

  const second = await context.newPage();
  const failed = () => second.waitForFunction(() => localStorage.getItem('bills.log')?.includes('open the database'));
  await second.route(GERMAN, (route) => failed().then(() => route.continue()));
  await second.addInitScript(() => {
    window.drawn = '';
    new MutationObserver(() => (window.drawn += document.getElementById('root')?.textContent ?? '')).observe(document, {
      subtree: true,
      childList: true,
      characterData: true,
    });
  });
  await second.goto('/');
  await expect(second.getByRole('heading', { name: 'Die App ist in einem anderen Tab offen' })).toBeVisible();
  expect(await second.evaluate(() => window.drawn)).not.toMatch(/Home|Settings|another tab/);
});

test('a language that does not load leaves a working app, and can be chosen again', async ({ page }) => {
  const app = new Driver(page);
  let requests = 0;
  await page.route(GERMAN, (route) => {
    requests += 1;
    return route.abort();
  });
  await page.goto('/');
  await app.tab('Settings');
  await app.field('Language').waitFor();
  expect(requests).toBe(0);
  await app.fill({ Language: 'Deutsch' });
  await expect(app.text(/^That language could not be loaded/)).toBeVisible();
  await expect(app.field('Language')).toHaveValue('system');

  await page.unroute(GERMAN);
  await app.fill({ Language: 'Deutsch' });
  await expect(app.field('Sprache')).toBeVisible();

  await page.route(GERMAN, (route) => route.fulfill({ contentType: 'text/html', body: '<!doctype html>' }));
  await page.reload();
  await app.addBill({ title: 'Water', amount: '40' });
  await expect(app.text('Ein Teil der App')).toHaveCount(0);
});

test.describe('in a Spanish browser', () => {
  test.use({ locale: 'es-MX' });

  test('the app is in Spanish, and so is the page when the app’s code is missing', async ({ app, page }) => {
    await expect(app.heading('Aún no hay facturas')).toBeVisible();
    await page.route('**/*.js', (route) => route.abort());
    await page.reload();
    await expect(page.getByRole('heading')).toHaveText('Parte de la app no se ha cargado');
  });
});
