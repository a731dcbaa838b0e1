import type {Page} from '@playwright/test';
import {rm} from 'node:fs/promises';
import {join} from 'node:path';
import {PROJECT_DIRECTORY} from '../support/browserConfig';
import {test} from '../support/browserTest';
import {SCREEN_STATES} from './states';
import {reachState} from './states/screenState';

/** A screen that hides less than its bottom margin needs no second image. */
const MIN_HIDDEN_HEIGHT = 16;

/** The height that the frontmost screen or sheet keeps scrolled out of view. */
function measureHiddenHeight(page: Page): Promise<number> {
  return page.evaluate(() => {
    const root = document.querySelector('[aria-modal=true]') ?? document.body;
    const hiddenHeights = [...root.querySelectorAll('div')]
      .filter(element => getComputedStyle(element).overflowY === 'auto')
      .filter(element => !element.closest('[aria-hidden=true]'))
      .map(element => element.scrollHeight - element.clientHeight);
    return Math.max(0, ...hiddenHeights);
  });
}

for (const [stateId, state] of Object.entries(SCREEN_STATES)) {
  test(stateId, async ({app, page}, {project}) => {
    const outputDirectory = join(
      PROJECT_DIRECTORY,
      'build/screenshots',
      project.name,
    );
    const fullPath = join(outputDirectory, `${stateId}-full.png`);
    await rm(fullPath, {force: true});

    await reachState(app, state);
    await page.screenshot({path: join(outputDirectory, `${stateId}.png`)});

    let hiddenHeight = await measureHiddenHeight(page);
    if (hiddenHeight <= MIN_HIDDEN_HEIGHT) {
      return;
    }
    // A virtualized list renders more rows as the viewport grows.
    while (hiddenHeight > 1) {
      const {width, height} = page.viewportSize()!;
      await page.setViewportSize({width, height: height + hiddenHeight});
      await app.waitUntilSettled();
      hiddenHeight = await measureHiddenHeight(page);
    }
    await page.screenshot({path: fullPath, scale: 'css'});
  });
}
