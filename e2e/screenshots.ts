import { FLOWS } from './support/flows';
import { enlargeText, overrideFontScale } from './support/large-text';
import { test } from './support/test';

const VIEWPORTS = {
  '390': { width: 390, height: 844 },
  '320': { width: 320, height: 640 },
  tablet: { width: 834, height: 1112 },
  'large-text': { width: 390, height: 844 },
};

const README_IMAGE_NAMES = {
  'sample-timeline': 'timeline',
  'focus-work': 'focus',
  'sample-analytics': 'analytics',
  'sample-insights': 'insights',
};

const ANIMATION_DELAY_MS = 400;

for (const [viewportName, viewport] of Object.entries(VIEWPORTS)) {
  test.describe(viewportName, () => {
    test.use({ viewport, deviceScaleFactor: viewportName === '390' ? 2 : 1 });
    if (viewportName === 'large-text') test.beforeEach(({ context }) => overrideFontScale(context));

    for (const [flowName, runFlow] of Object.entries(FLOWS)) {
      test(flowName, ({ app }) =>
        runFlow(app, async (screenName) => {
          const name = `${flowName}-${screenName}`;
          await app.page.waitForTimeout(ANIMATION_DELAY_MS);
          if (viewportName === 'large-text') await enlargeText(app.page);
          await app.page.waitForTimeout(ANIMATION_DELAY_MS);
          await app.page.screenshot({ path: `test-results/screenshots/${viewportName}/${name}.png` });
          if (viewportName === '390' && name in README_IMAGE_NAMES) {
            await app.page.screenshot({ path: `docs/images/${README_IMAGE_NAMES[name]}.png` });
          }
        }),
      );
    }
  });
}
