import { readFileSync } from 'node:fs';

/** Drives the built app by the names that a user sees. Shared by the browser tests, the benchmark and the screenshots. */
export class Driver {
  constructor(readonly page) {}

  button = (name) => this.page.getByRole('button', { name, exact: typeof name === 'string' });
  field = (name) => this.page.getByLabel(name, { exact: true }).filter({ visible: true });
  text = (text) => this.page.getByText(text).filter({ visible: true });
  region = (name) => this.page.getByRole('region', { name });
  group = (name) => this.page.getByRole('group', { name, exact: typeof name === 'string' });
  heading = (name) => this.page.getByRole('heading', { name, exact: true });
  toggle = (name) => this.page.getByRole('switch', { name });
  dialog = () => this.page.getByRole('dialog');
  rows = () => this.page.getByTestId('list-row').getByRole('button', { name: /( left|, Paid), / });

  tap = (name) => this.button(name).click();
  tab = (name) => this.page.getByRole('tab', { name }).click();
  choose = (name) => this.page.getByRole('radio', { name, exact: true }).click();
  answer = (name) => this.dialog().getByRole('button', { name, exact: true }).click();
  openBill = (title) =>
    this.button(new RegExp(`^${title}, `))
      .first()
      .click();

  async back() {
    await this.tap('Back');
  }

  async fill(fields) {
    for (const [name, value] of Object.entries(fields)) {
      if (value === undefined) continue;
      const isSelect = await this.field(name).evaluate((element) => element.tagName === 'SELECT');
      await (isSelect ? this.field(name).selectOption({ label: value }) : this.field(name).fill(value));
    }
  }

  /** Ends on the new bill's own page. */
  async addBill({ title, amount, due, recurrence, ...rest }) {
    await this.tap('Add Bill');
    if (rest.Company || rest.Notes) await this.tap('Company, notes and reminders');
    await this.fill({ Title: title, Amount: amount, 'Due date': due, ...rest });
    if (recurrence) await this.choose(recurrence);
    await this.tap('Save');
    await this.heading(title).waitFor();
  }

  async pay(amount, fields = {}) {
    await this.tap('Record Payment');
    await this.fill({ Amount: amount, ...fields });
    await this.tap('Save');
    await this.button('Edit').waitFor();
  }

  async settingsPage(name) {
    await this.tab('Settings');
    await this.tap(new RegExp(`^${name}, `));
  }

  /** `files` maps names to contents. */
  async pick(button, files) {
    const chooser = this.page.waitForEvent('filechooser');
    await this.tap(button);
    const types = { png: 'image/png', pdf: 'application/pdf' };
    await (
      await chooser
    ).setFiles(
      Object.entries(files).map(([name, content]) => ({
        name,
        mimeType: types[name.split('.').pop()] ?? 'text/plain',
        buffer: Buffer.from(content),
      })),
    );
  }

  /** Resolves to a map of names to contents. */
  async download(button, count = 1) {
    const downloads = [];
    const arrived = this.page.waitForEvent('download', (download) => downloads.push(download) === count);
    await this.tap(button);
    await arrived;
    return Object.fromEntries(
      await Promise.all(downloads.map(async (file) => [file.suggestedFilename(), readFileSync(await file.path())])),
    );
  }

  /** From any tab, ending on Home. */
  async restore(backup) {
    await this.settingsPage('Data');
    await this.pick(/^Restore JSON Backup/, { 'backup.json': backup });
    await this.answer('Restore');
    await this.text(/^Restored /).waitFor({ timeout: 60_000 });
    await this.back();
    await this.tab('Home');
  }

  /** From any tab, ending on Home. */
  async setUpAi(baseUrl, key) {
    await this.settingsPage('AI Entry');
    await this.fill({ 'Base URL': baseUrl, 'Model name': 'test-model', 'API key': key });
    if (!(await this.toggle('AI Entry').isChecked())) {
      await this.toggle('AI Entry').click();
      await this.answer('Turn on');
    }
    await this.tap('Save');
    await this.tab('Home');
  }

  async ask(sentence) {
    await this.tap('AI Entry');
    await this.field('Describe a bill or a payment').fill(sentence);
    await this.tap('Send');
  }
}
