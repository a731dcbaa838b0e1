import {expect} from '@playwright/test';
import {SCREEN_STATES} from '../screenshots/states';
import {reachState} from '../screenshots/states/screenState';
import {findLayoutFaults} from '../support/browserLayout';
import {test} from '../support/browserTest';

test.use({contextOptions: {reducedMotion: 'reduce'}});

/** These states hold a 60-character name and a price of 1e12. */
const EXTREME_STATE_IDS = Object.keys(SCREEN_STATES).filter(stateId =>
  stateId.includes('-extreme'),
);

const VARIANTS = {
  'at 320 points': {viewport: {width: 320, height: 568}},
  'at 200% text size': {fontScale: 2},
  'at 320 points and 200% text size': {
    viewport: {width: 320, height: 568},
    fontScale: 2,
  },
};

for (const [variantName, options] of Object.entries(VARIANTS)) {
  test.describe(variantName, () => {
    test.use(options);

    for (const stateId of EXTREME_STATE_IDS) {
      test(`${stateId} has no overflow and no clipped figure`, async ({
        app,
        page,
      }) => {
        await reachState(app, SCREEN_STATES[stateId]);

        expect(await findLayoutFaults(page)).toEqual([]);
      });
    }
  });
}
