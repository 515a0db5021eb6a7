import { test } from './support/app';
import { enlargeText } from './support/large-text';
import { TOURS } from './support/tours';

const SIZES = [
  { name: '390', width: 390, height: 844 },
  { name: '320', width: 320, height: 640 },
  { name: 'tablet', width: 834, height: 1112 },
  { name: 'large-text', width: 390, height: 844 },
];

const IN_README = { 'sample-timeline': 'timeline', 'focus-work': 'focus', 'sample-analytics': 'analytics', 'sample-insights': 'insights' };

for (const { name: size, ...viewport } of SIZES) {
  test.describe(size, () => {
    test.use({ viewport, deviceScaleFactor: size === '390' ? 2 : 1 });
    for (const [tour, walk] of Object.entries(TOURS)) {
      test(tour, ({ app }) =>
        walk(app, async (stop) => {
          const name = `${tour}-${stop}`;
          await app.page.waitForTimeout(400);
          if (size === 'large-text') await enlargeText(app.page);
          await app.page.waitForTimeout(400);
          await app.page.screenshot({ path: `test-results/screenshots/${size}/${name}.png` });
          if (size === '390' && name in IN_README) await app.page.screenshot({ path: `docs/images/${IN_README[name]}.png` });
        }),
      );
    }
  });
}
