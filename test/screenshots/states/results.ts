import type {Deal} from '../../../src/domain/deal';
import {buildDeal} from '../../support/dealBuilders';
import {enterNewDeal} from './editor';
import type {ScreenState, ScreenStates} from './screenState';
import {
  buildCaseDeal,
  DEAL_WITH_NOTES,
  LONG_NAME_DEAL,
  UNBROKEN_NAME_DEAL,
} from './stateData';

/** Opens `deal` with Pro, then presses `buttonNames` in turn. */
function defineState(
  deal: Deal,
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    query: 'plan=pro',
    storage: {deals: [deal]},
    async runSteps(app) {
      await app.openFirstDeal();
      await app.pressButtons(...buttonNames);
    },
    expectedText,
  };
}

export const RESULTS_STATES: ScreenStates = {
  free: {...defineState(buildDeal(), 'Unlock Pro'), query: 'plan=free'},
  pro: defineState(DEAL_WITH_NOTES, 'Sale at end of Year 5'),
  unsaved: {
    async runSteps(app) {
      await enterNewDeal(app);
      await app.fillFields({
        'Operating expenses': '6000',
        'Exit cap rate': '7.5',
      });
      await app.pressButtons('View results');
    },
    expectedText: 'Not saved',
  },
  estimates: defineState(
    buildDeal({estimatedInputs: ['opexPerUnitYr', 'exitCapPct']}),
    'Based on 2 estimates',
  ),
  'no-debt': defineState(
    buildCaseDeal('Vine Street Twelve'),
    'Sale at end of Year 10',
  ),
  loss: defineState(
    buildCaseDeal('sign change without a root', 'Mill Pond Arms'),
    'n/a',
  ),
  warnings: defineState(buildCaseDeal('Harbor Row'), '$23,818,000'),
  renovation: defineState(buildCaseDeal('Juniper Court'), 'Yield on cost'),
  'hold-1-year': defineState(
    buildDeal({inputs: {holdYears: 1}}),
    'Sale at end of Year 1',
  ),
  'hold-15-years': defineState(
    buildDeal({inputs: {holdYears: 15}}),
    'Sale at end of Year 15',
  ),
  'metric-explanation': defineState(buildDeal(), 'Formula', /^Levered IRR,/),
  exporting: {
    ...defineState(buildDeal(), 'Export PDF', 'Export PDF'),
    prepareServices: ({files}) => {
      files.sharePdf = () => new Promise(() => {});
    },
    expectedLabel: 'Working',
  },
  'export-failed': {
    ...defineState(buildDeal(), "Couldn't export", 'Export file'),
    prepareServices: ({files}) => {
      files.shareDealFile = () =>
        Promise.reject(new Error('Injected share failure'));
    },
    showsToast: true,
  },
  'notes-question': defineState(
    DEAL_WITH_NOTES,
    'Include your notes?',
    'Export file',
  ),
  menu: defineState(buildDeal(), 'Duplicate', 'More'),
  extreme: defineState(LONG_NAME_DEAL, 'Sale at end of Year 5'),
  'extreme-unbroken': defineState(UNBROKEN_NAME_DEAL, 'Sale at end of Year 15'),
  'extreme-explanation': defineState(
    LONG_NAME_DEAL,
    'Formula',
    /^Total profit,/,
  ),
  'extreme-toast': {
    ...defineState(UNBROKEN_NAME_DEAL, 'Added “', 'More', 'Duplicate'),
    showsToast: true,
  },
};
