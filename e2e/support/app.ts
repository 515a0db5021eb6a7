import { readFile } from 'node:fs/promises';

import { Database } from '@hourwick/core/storage';
import { MemoryStore } from '@hourwick/core/test/memory-store';
import { test as base, type BrowserContext, expect, type Page } from '@playwright/test';

export { expect };

/** A Thursday, 11:07 in Berlin. */
export const NOW = Date.parse('2027-01-07T11:07:00+01:00');

export const fixture = (name: string) => readFile(new URL(`../../packages/core/test/fixtures/${name}`, import.meta.url));

/** What storage holds once `data` has been saved. */
export async function storedValues(data) {
  const store = new MemoryStore();
  await (await Database.open(store, NOW)).update(() => ({ data }));
  return store.snapshot();
}

/** The app, driven as a user drives it. */
export class App {
  constructor(
    public page: Page,
    readonly context: BrowserContext,
  ) {}

  async open({ now = NOW, path = '/', data = undefined } = {}) {
    await this.context.clock.install({ time: now });
    if (data) await this.putInStorage(await storedValues(data));
    await this.page.goto(path);
    await expect(this.page.getByRole('heading').first()).toBeVisible();
  }

  /** Writes straight into the database that AsyncStorage uses, from a page that does not run the app. */
  async putInStorage(values: Record<string, string>) {
    await this.page.goto('/favicon.ico');
    await this.page.evaluate(async (json) => {
      const opening = indexedDB.open('hourwick', 1);
      opening.onupgradeneeded = () => opening.result.createObjectStore('entries');
      await new Promise((resolve) => (opening.onsuccess = resolve));
      const transaction = opening.result.transaction('entries', 'readwrite');
      for (const [key, value] of Object.entries(JSON.parse(json))) transaction.objectStore('entries').put(value, key);
      await new Promise((resolve) => (transaction.oncomplete = resolve));
      opening.result.close();
    }, JSON.stringify(values));
  }

  /** Closes the page, lets time pass and opens a new one. */
  async killFor(minutes: number, path = '/') {
    const now = await this.page.evaluate(() => Date.now());
    await this.page.close();
    await this.context.clock.setSystemTime(now + minutes * 60_000);
    this.page = await this.context.newPage();
    await this.page.goto(path);
  }

  pass(minutes: number) {
    return this.context.clock.fastForward(minutes * 60_000);
  }

  button(name: string | RegExp) {
    return this.page.getByRole('button', { name, exact: true });
  }

  press(name: string | RegExp) {
    return this.button(name).last().click();
  }

  tab(name: string) {
    return this.page.getByRole('tab', { name }).click();
  }

  choose(name: string) {
    return this.page.getByRole('radio', { name, exact: true }).click();
  }

  toggle(name: string) {
    return this.page.getByRole('switch', { name, exact: true }).click();
  }

  field(label: string) {
    return this.page.getByLabel(label, { exact: true }).filter({ visible: true });
  }

  id(testID: string) {
    return this.page.getByTestId(testID).filter({ visible: true });
  }

  text(text: string | RegExp) {
    return this.page.getByText(text).filter({ visible: true });
  }

  /** Fills in a new entry, and leaves the editor open. */
  async draft(category: string, start: string, end: string, title = '') {
    await this.press('Add activity');
    await this.choose(category);
    await this.field('Title').fill(title);
    await this.field('Start time').fill(start);
    await this.field('End time').fill(end);
  }

  async save() {
    await this.press('Save');
    await expect(this.button('Save')).toBeHidden();
  }

  async log(category: string, start: string, end: string, title = '') {
    await this.draft(category, start, end, title);
    await this.save();
  }

  async setTimer(numbers: Record<string, number>, switches: string[] = []) {
    await this.tab('Focus');
    await this.press('Timer settings');
    for (const [label, value] of Object.entries(numbers)) await this.field(label).fill(String(value));
    for (const label of switches) await this.toggle(label);
    await this.save();
  }

  async startTimer() {
    await this.press('Start');
    await expect(this.button('Pause')).toBeVisible();
  }

  async pick(name: string, content: string | Buffer, button = 'Import a file') {
    const chooser = this.page.waitForEvent('filechooser');
    await this.press(button);
    await (await chooser).setFiles({ name, mimeType: 'application/octet-stream', buffer: Buffer.from(content) });
  }

  async download(button: string) {
    const download = this.page.waitForEvent('download', { timeout: 60_000 });
    await this.press(button);
    return readFile(await (await download).path(), 'utf8');
  }

  /** What the browser's notifier has scheduled. */
  alerts() {
    return this.page.evaluate(() => JSON.parse(localStorage.getItem('hourwick-alerts') ?? '[]'));
  }
}

/** Any console error, uncaught error or request to the outside fails the test. */
export const test = base.extend<{ app: App }>({
  app: async ({ page, context, baseURL }, provide) => {
    const faults: string[] = [];
    context.on('console', (message) => message.type() === 'error' && faults.push(message.text()));
    context.on('weberror', (error) => faults.push(String(error.error().stack)));
    await context.route(
      (url) => url.origin !== baseURL,
      (route) => {
        faults.push(`Request to ${route.request().url()}`);
        return route.abort();
      },
    );
    await provide(new App(page, context));
    expect(faults).toEqual([]);
  },
});
