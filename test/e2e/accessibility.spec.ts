import AxeBuilder from '@axe-core/playwright';
import {expect} from '@playwright/test';
import {SCREEN_STATES} from '../screenshots/states';
import {reachState} from '../screenshots/states/screenState';
import {
  findLayoutFaults,
  findSmallTouchTargets,
} from '../support/browserLayout';
import {test} from '../support/browserTest';

test.use({contextOptions: {reducedMotion: 'reduce'}});

/** Every screen, in the states that between them show each control and colour. */
const AUDITED_STATE_IDS = [
  'deals-empty',
  'deals-over-limit',
  'deals-loss',
  'deals-searchable',
  'deals-sort-sheet',
  'deals-delete-confirmation',
  'editor-field-errors',
  'editor-save-failed',
  'results-free',
  'results-warnings',
  'results-loss',
  'results-unsaved',
  'results-metric-explanation',
  'compare-choosing',
  'compare-table-of-12',
  'comps-preview',
  'import-over-limit',
  'import-error-invalid-deal',
  'import-done',
  'paywall-offline',
  'paywall-subscribed',
  'settings-pro-unconfirmed',
  'settings-defaults',
  'settings-targets',
  'settings-currency',
  'settings-method',
  'settings-privacy',
  'app-error-boundary',
];

const BROWSER_ONLY_RULES = [
  // A browser scrolls a region by keyboard only if it can take the focus.
  // VoiceOver and TalkBack scroll a native scroll view to the element they read.
  'scrollable-region-focusable',
];

async function findSeriousViolations(builder: AxeBuilder) {
  // The page has no frame, so axe needs no second page to merge results in.
  const {violations} = await builder.setLegacyMode().analyze();
  return violations
    .filter(({impact}) => impact === 'serious' || impact === 'critical')
    .flatMap(({id, nodes}) =>
      nodes.map(({html, failureSummary}) => `${id}: ${html} ${failureSummary}`),
    );
}

for (const stateId of AUDITED_STATE_IDS) {
  test(`${stateId} is accessible in light and dark, and at 320 points`, async ({
    app,
    page,
  }) => {
    await reachState(app, SCREEN_STATES[stateId]);
    // axe skips the contrast of text that is scrolled out of view.
    await page.setViewportSize({width: 320, height: 5000});
    // It also skips text that overlaps an inactive tab, which stays rendered behind it.
    await page.addStyleTag({
      content: '[style*="z-index: -1"] > [aria-hidden=true] {display: none}',
    });
    await app.waitUntilSettled();

    expect.soft(await findSmallTouchTargets(page), 'touch targets').toEqual([]);
    expect.soft(await findLayoutFaults(page), 'layout').toEqual([]);
    const allRules = new AxeBuilder({page}).disableRules(BROWSER_ONLY_RULES);
    expect.soft(await findSeriousViolations(allRules), 'light').toEqual([]);

    // Only the colours differ in dark.
    await page.emulateMedia({colorScheme: 'dark'});
    await app.waitUntilSettled();
    const contrastRule = new AxeBuilder({page}).withRules('color-contrast');
    expect.soft(await findSeriousViolations(contrastRule), 'dark').toEqual([]);
  });
}
