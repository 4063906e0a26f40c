import axe from 'axe-core';

import { SCENES } from '../../dev/screenshots/scenes';
import { expect, test } from './fixtures';

const WCAG_TAGS = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa'];
const MIN_TARGET_SIZE = 44;
const CONTROL_SELECTOR =
  'button, input, textarea, [role=checkbox], [role=radio], [role=switch], [role=tab]';

const DISABLED_RULES = {
  // A row's name adds the words that its icons stand for, so it is not its visible text verbatim.
  'label-content-name-mismatch': { enabled: false },
  // These concern keyboard focus in a web page, and not the phone's accessibility tree.

  'aria-hidden-focus': { enabled: false },
  'nested-interactive': { enabled: false },
  'scrollable-region-focusable': { enabled: false },
};

async function listViolations(page) {
  await page.evaluate(axe.source);
  const { violations } = await page.evaluate((options) => window.axe.run('#root', options), {
    runOnly: WCAG_TAGS,
    rules: DISABLED_RULES,
  });
  return violations.flatMap(({ id, nodes }) =>
    nodes.map((node) => `${id}: ${node.failureSummary} ${node.html}`),
  );
}

function listSmallTargets(page) {
  return page
    .locator(CONTROL_SELECTOR)
    .evaluateAll(
      (controls, minSize) =>
        controls
          .filter(
            (control) =>
              control.checkVisibility() &&
              Math.min(control.offsetWidth, control.offsetHeight) < minSize,
          )
          .map((control) => control.ariaLabel),
      MIN_TARGET_SIZE,
    );
}

// React logs the injected render error, and its screen has the same parts as the load error's.
for (const { name, scenario, steps } of SCENES.filter(
  (scene) => scene.scenario !== 'render-error',
)) {
  test(`${name} meets WCAG AA, with 44 pt targets`, async ({ page, context }) => {
    await context.grantPermissions(['clipboard-write']);
    await page.goto(`/preview.html?scenario=${scenario}`);
    await page
      .getByRole(scenario === 'launch' ? 'progressbar' : 'heading')
      .first()
      .waitFor();
    for (const step of steps) await step(page);

    // Polled, because text that is still fading in has a lower contrast.
    await expect.poll(() => listViolations(page)).toEqual([]);
    expect(await listSmallTargets(page)).toEqual([]);
  });
}
