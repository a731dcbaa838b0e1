import {expect} from '@playwright/test';
import type {BrowserApp} from '../support/browserApp';
import {test} from '../support/browserTest';

/** Opens Results and returns the most cards that were hidden or translucent in one frame. */
async function countFadingCards(app: BrowserApp) {
  await app.launch({query: 'deals=1'});
  await app.getDealRows().waitFor();
  const observation = await app.page.evaluateHandle(() => {
    const result = {maxFadingCount: 0};
    function isFading(element: Element | null): boolean {
      if (element === null) {
        return false;
      }
      const {opacity, visibility} = getComputedStyle(element);
      return (
        opacity !== '1' ||
        visibility === 'hidden' ||
        isFading(element.parentElement)
      );
    }
    function inspectFrame() {
      const titles = [...document.querySelectorAll('[role=heading]')];
      result.maxFadingCount = Math.max(
        result.maxFadingCount,
        titles.filter(isFading).length,
      );
      requestAnimationFrame(inspectFrame);
    }
    inspectFrame();
    return result;
  });

  await app.openFirstDeal();
  await app.getText('Sources & Uses').waitFor();
  await app.waitUntilSettled();
  return observation.evaluate(({maxFadingCount}) => maxFadingCount);
}

test('fades cards in', async ({app}) => {
  expect(await countFadingCards(app)).toBeGreaterThan(0);
});

test('shows cards at once with reduced motion', async ({app, page}) => {
  await page.emulateMedia({reducedMotion: 'reduce'});

  expect(await countFadingCards(app)).toBe(0);
});
