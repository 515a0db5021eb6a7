import { Scenario, WORK_ID } from '@hourwick/core/test/scenario';

import { expect, test } from './support/test';

test.beforeEach(async ({ app }) => {
  const scenario = new Scenario();
  scenario.addEntry(WORK_ID, '09:00', '10:00');
  await app.launch({ data: scenario.data, path: '/categories' });
});

test('a category with entries can be archived but not deleted', async ({ app }) => {
  await app.pressButton('Edit Work');
  await expect(app.getButton(/^(Archive|Delete category)$/)).toHaveText(['Archive']);
  await app.pressButton('Archive');
  await app.pressButton('Back');
  await expect(app.getButton(/^Start /)).toHaveText(['Study', 'Exercise', 'Entertainment']);
});

test('an archived category can be restored', async ({ app }) => {
  for (const name of ['Edit Work', 'Archive', 'Restore Work', 'Back']) await app.pressButton(name);
  await expect(app.getButton('Start Work')).toBeVisible();
});

test('an unused category can be deleted', async ({ app }) => {
  for (const name of ['Edit Study', 'Delete category', 'Delete', 'Back']) await app.pressButton(name);
  await expect(app.getButton(/^Start /)).toHaveText(['Work', 'Exercise', 'Entertainment']);
});

test('reordering changes the order of the chips', async ({ app }) => {
  await app.pressButton('Move Study up');
  await app.pressButton('Back');
  await expect(app.getButton(/^Start /)).toHaveText(['Study', 'Work', 'Exercise', 'Entertainment']);
});

test('a goal shows its progress on the chip and in Analytics', async ({ app }) => {
  await app.pressButton('Edit Work');
  await app.selectOption('At least');
  await app.getField('Hours').fill('3');
  await app.saveForm();
  await app.pressButton('Back');
  await expect(app.getButton('Start Work')).toContainText('2 h to go');
  await app.openTab('Analytics');
  await expect(app.getByTestId('goal-row')).toContainText('2 h to go');
});
