import { readFile } from 'node:fs/promises';

import { MINUTE } from '@hourwick/core/model';
import { createStoreWith } from '@hourwick/core/test/stored-data';
import { type BrowserContext, expect, type Page } from '@playwright/test';

/** A Thursday, 11:07 in Berlin. */
export const NOW = Date.parse('2027-01-07T11:07:00+01:00');

/** The page object for the whole app. Locates controls by role and accessible name. */
export class App {
  constructor(
    public page: Page,
    readonly context: BrowserContext,
  ) {}

  /** Opens `path` with the clock set to `now` and, if given, `data` in storage. */
  async launch({ now = NOW, path = '/', data = undefined } = {}) {
    await this.context.clock.install({ time: now });
    if (data) await this.writeStorage((await createStoreWith(data, now)).snapshot());
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Writes `values` to AsyncStorage's IndexedDB database, from a page that does not run the app. */
  async writeStorage(values: Record<string, string>) {
    await this.page.goto('/metadata.json');
    await this.page.evaluate(async (json) => {
      const openRequest = indexedDB.open('hourwick', 1);
      openRequest.onupgradeneeded = () => openRequest.result.createObjectStore('entries');
      await new Promise((resolve) => (openRequest.onsuccess = resolve));
      const transaction = openRequest.result.transaction('entries', 'readwrite');
      for (const [key, value] of Object.entries(JSON.parse(json)))
        transaction.objectStore('entries').put(value, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      openRequest.result.close();
    }, JSON.stringify(values));
  }

  /** Simulates a killed process: closes the page, advances the clock and opens `path` in a new page. */
  async restartAfterMinutes(minutes: number, path = '/') {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.close();
    await this.context.clock.setSystemTime(now + minutes * MINUTE);
    this.page = await this.context.newPage();
    await this.page.goto(path);
  }

  advanceMinutes(minutes: number) {
    return this.context.clock.fastForward(minutes * MINUTE);
  }

  getButton(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  getField(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  getByTestId(testId: string) {
    return this.page.getByTestId(testId).filter({ visible: true });
  }

  getByText(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Presses the topmost button named `name`. Dialogs and sheets come last in the document. */
  pressButton(name: string | RegExp) {
    return this.getButton(name).last().click();
  }

  openTab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  selectOption(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  toggleSwitch(name: string) {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  /** Fills in a new entry and leaves the editor open. */
  async fillEntryForm(category: string, start: string, end: string, title = '') {
    await this.pressButton('Add activity');
    await this.selectOption(category);
    await this.getField('Title').fill(title);
    await this.getField('Start time').fill(start);
    await this.getField('End time').fill(end);
  }

  async saveForm() {
    await this.pressButton('Save');
    await expect(this.getButton('Save')).toBeHidden();
  }

  async addEntry(category: string, start: string, end: string, title = '') {
    await this.fillEntryForm(category, start, end, title);
    await this.saveForm();
  }

  async configureTimer(valuesByLabel: Record<string, number>, switchNames: string[] = []) {
    await this.openTab('Focus');
    await this.pressButton('Timer settings');
    for (const [label, value] of Object.entries(valuesByLabel))
      await this.getField(label).fill(String(value));
    for (const name of switchNames) await this.toggleSwitch(name);
    await this.saveForm();
  }

  async startTimer() {
    await this.pressButton('Start');
    await expect(this.getButton('Pause')).toBeVisible();
  }

  async eraseAllData() {
    await this.pressButton('Erase all data');
    await this.getField('Type DELETE to confirm').fill('DELETE');
    await this.pressButton('Erase');
    await expect(this.getByText('All data erased.')).toBeVisible();
  }

  async pickImportFile(name: string, content: string) {
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressButton('Import a file');
    await (
      await fileChooser
    ).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  /** Presses the button named `buttonName` and returns the text of the downloaded file. */
  async downloadExport(buttonName: string) {
    const download = this.page.waitForEvent('download', { timeout: 90_000 });
    await this.pressButton(buttonName);
    return readFile(await (await download).path(), 'utf8');
  }

  /** Returns the notifications that the browser notifier in dev/ has scheduled. */
  listScheduledAlerts() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('hourwick-alerts') ?? '[]'));
  }
}
