import { expect, test } from './support/test';

test.beforeEach(({ app }) => app.launch({ path: '/focus' }));

test('a preset sets the work length', async ({ app }) => {
  await app.selectOption('50/10');
  await expect(app.getByTestId('countdown')).toHaveText('50:00');
});

test('"+5 min" lengthens the saved session', async ({ app }) => {
  await app.startTimer();
  await app.pressButton('+5 min');
  await expect(app.getByTestId('countdown')).toHaveText(/^(30|29):/);
  await app.advanceMinutes(30);
  await expect(app.getByTestId('focused-today')).toHaveText('30 m');
});

test('the entry carries the selected category and title', async ({ app }) => {
  await app.pressButton(/^Category and title/);
  await app.selectOption('Study');
  await app.getField('Title').fill('Algebra');
  await app.saveForm();
  await app.startTimer();
  await app.advanceMinutes(25);
  await app.openTab('Timeline');
  await expect(app.getByTestId('entry-row')).toHaveAccessibleName(/^Algebra, Study, .*25 m, deep work$/);
});

test('only the background of the visible tab animates after leaving Focus', async ({ app }) => {
  const countRunningAnimations = () =>
    app.page.evaluate(
      () => document.getAnimations().filter(({ playState }) => playState === 'running').length,
    );
  const backgroundAnimationCount = await countRunningAnimations();
  await app.startTimer();
  await expect.poll(countRunningAnimations).toBe(backgroundAnimationCount + 1);
  await app.openTab('Insights');
  await expect.poll(countRunningAnimations).toBe(backgroundAnimationCount);
});
