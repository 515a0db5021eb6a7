import { AxeBuilder } from '@axe-core/playwright';

import { FLOWS } from './support/flows';
import { expect, test } from './support/test';

const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=button], [role=tab], [role=radio], [role=switch], [role=slider]';

test.use({ viewport: { width: 320, height: 640 } });

async function listSeriousViolations(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map(({ html }) => `${id}: ${html}`));
}

function listSmallControls(page) {
  return page.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility() && !control.closest('[aria-hidden=true]'))
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

for (const [flowName, runFlow] of Object.entries(FLOWS)) {
  test(`every screen of the "${flowName}" flow passes axe and has 44 pt targets`, ({ app }) =>
    runFlow(app, async (screenName) => {
      expect.soft(await listSeriousViolations(app.page), screenName).toEqual([]);
      expect.soft(await listSmallControls(app.page), screenName).toEqual([]);
    }));
}
