// Visits every screen and state, checks its accessibility, and writes a screenshot of it to
// build/screenshots/<size>-<theme>/. SCREEN_SIZES takes other sizes that the preview offers.
import { AxeBuilder } from '@axe-core/playwright';
import { expect } from '@playwright/test';

import { test } from './preview';
import { SCENARIOS } from './scenarios';

const SCREEN_SIZES = process.env.SCREEN_SIZES?.split(',') ?? ['360×640', '412×915'];
const ANIMATION_TIMEOUT_MS = 500;
const MIN_TARGET_SIZE = 48;
const AXE_RULES = ['color-contrast', 'button-name', 'label', 'aria-toggle-field-name'];
const CONTROL_SELECTOR = ['button', 'checkbox', 'radio', 'switch', 'tab']
  .map((role) => `[role="${role}"]:not([data-testid="widget"] *, [aria-label="Remove widget"])`)
  .join();

function findSmallTargets(preview) {
  return preview.phone.locator(CONTROL_SELECTOR).evaluateAll(
    (controls, minSize) =>
      controls
        .filter((control) => control.checkVisibility())
        .filter((control) => Math.min(control.offsetWidth, control.offsetHeight) < minSize)
        .map((control) => control.ariaLabel ?? control.textContent),
    MIN_TARGET_SIZE,
  );
}

async function findAxeViolations(page) {
  const { violations } = await new AxeBuilder({ page })
    .include(['iframe', '#root'])
    .withRules(AXE_RULES)
    .analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

for (const size of SCREEN_SIZES) {
  for (const colorScheme of ['light', 'dark']) {
    test.describe(`${size} ${colorScheme}`, () => {
      test.use({ colorScheme });

      for (const [scenarioName, runScenario] of Object.entries(SCENARIOS)) {
        test(`${scenarioName} screens are accessible`, async ({ page, preview }) => {
          await preview.setScreenSize(size);
          await runScenario(preview, async (name) => {
            await page.mouse.move(0, 0);
            await page.waitForTimeout(ANIMATION_TIMEOUT_MS);
            const path = `build/screenshots/${size}-${colorScheme}/${name}.png`;
            await preview.frame.screenshot({ path });
            expect.soft(await findSmallTargets(preview), name).toEqual([]);
            expect.soft(await findAxeViolations(page), name).toEqual([]);
          });
        });
      }
    });
  }
}
