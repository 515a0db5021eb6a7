import { expect, test } from './support/test';

test('start begins a live entry with a title', async ({ app }) => {
  await app.launch({ path: '/start?category=study&title=Caf%C3%A9%20%26%20100%25' });
  await expect(app.getByTestId('running-card')).toContainText('Café & 100%');
});

test('stop ends the live entry', async ({ app }) => {
  await app.launch({ path: '/start?category=Work' });
  await expect(app.getByTestId('running-card')).toBeVisible();
  await app.restartAfterMinutes(30, '/stop');
  await expect(app.getByTestId('entry-row')).toContainText('30 m');
});

test('start-focus opens Focus with a running work phase', async ({ app }) => {
  await app.launch({ path: '/start-focus?category=Study' });
  await expect(app.getButton('Category and title: Study')).toBeVisible();
  await expect(app.getByTestId('breathing-ring')).toBeVisible();
});

test('an unknown category shows a message and starts nothing', async ({ app }) => {
  await app.launch({ path: '/start?category=Knitting' });
  await expect(app.page.getByRole('alert')).toHaveText('There is no category called “Knitting”.');
  await expect(app.getByTestId('running-card')).toBeHidden();
});
