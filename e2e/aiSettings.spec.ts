import { backupOf } from '../test/support/backups';
import { completion, GOOD_KEY } from '../test/support/provider';
import { expect, test } from './fixtures';

const WATER = { title: 'Water', amount: 30, dueDate: '2027-01-07' };

test('a restore leaves it off, and consent names the address that will be used', async ({ app, provider }) => {
  const saved = provider.url.replace('127.0.0.1', 'localhost');
  await app.restore(backupOf([WATER], { aiEnabled: true, aiBaseUrl: saved, aiModel: 'm' }));
  await expect(app.region('Next up')).toBeVisible();
  await expect(app.button('AI Entry')).toBeHidden();

  await app.settingsPage('AI Entry');
  await app.fill({ 'Base URL': 'ftp://localhost' });
  await app.toggle('AI Entry').click();
  await expect(app.text(/must start with https/)).toBeVisible();
  await expect(app.toggle('AI Entry')).not.toBeChecked();

  await app.fill({ 'Base URL': provider.url, 'Model name': 'another' });
  await app.toggle('AI Entry').click();
  await expect(app.dialog()).toContainText(`go to ${new URL(provider.url).host}.`);
  await app.answer('Turn on');
  await expect(app.toggle('AI Entry')).toBeChecked();
  await app.tap('Close');
  await app.answer('Discard');
  await app.tab('Home');
  await app.tap('AI Entry');
  await app.tap('Show what will be sent');
  await expect(app.region('The request')).toContainText(`POST ${provider.url}/chat/completions`);
});

test('Test passes only on a whole answer, and its outcome goes when the settings change', async ({ app, provider }) => {
  await app.setUpAi(provider.url, GOOD_KEY);
  await app.settingsPage('AI Entry');
  for (const [body, words] of [
    [completion('OK'), /^It works/],
    [completion(''), /empty answer/],
    [completion('OK', { finish_reason: 'content_filter' }), /content filter/],
  ]) {
    provider.reply = () => ({ body });
    await app.tap('Test');
    await expect(app.text(words)).toBeInViewport();
  }
  await expect(app.text(/^It works/)).toBeHidden();
  await app.fill({ 'Model name': 'another' });
  await expect(app.text(/content filter/)).toBeHidden();
});

test('Remove key asks first, and no button moves', async ({ app, provider }) => {
  await app.setUpAi(provider.url, GOOD_KEY);
  await app.settingsPage('AI Entry');
  await app.tap('Remove key');
  await app.answer('Cancel');
  await expect(app.text(/^A key is stored/)).toBeVisible();
  const places = () => Promise.all(['Test', 'Remove key'].map((name) => app.button(name).boundingBox()));
  const before = await places();
  await app.tap('Remove key');
  await app.answer('Remove');
  await expect(app.text('No key is stored.')).toBeVisible();
  await expect(app.button('Remove key')).toBeDisabled();
  expect(await places()).toEqual(before);
});

test('the key stays with its origin, and off means off', async ({ app, provider, page }) => {
  await app.restore(backupOf([WATER]));
  await app.setUpAi(provider.url, GOOD_KEY);
  await app.settingsPage('AI Entry');
  await expect(app.field('API key')).toHaveAttribute('type', 'password');
  await app.fill({ 'Base URL': provider.url.replace('127.0.0.1', 'localhost') });
  await app.tap('Test');
  await expect(page.getByRole('alert').filter({ hasText: 'Enter the key again' })).toBeVisible();
  await app.toggle('AI Entry').click();
  await expect(app.button('Test')).toBeDisabled();
  await app.tap('Close');
  await app.tab('Home');
  await expect(app.region('Next up')).toBeVisible();
  await expect(app.button('AI Entry')).toBeHidden();
  expect(provider.requests).toEqual([]);
});
