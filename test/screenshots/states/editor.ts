import type {BrowserApp} from '../../support/browserApp';
import type {ScreenStates} from './screenState';
import {
  buildCaseDeal,
  failWrites,
  holdWrites,
  LONG_NAME_DEAL,
  REQUIRED_FIELD_TEXTS,
  UNBROKEN_NAME_DEAL,
} from './stateData';

/** The summary strip has a result once its debounce has passed. */
const RESULT_LABEL = /^Summary: Levered IRR [^—]/;

export async function enterNewDeal(app: BrowserApp) {
  await app.pressButtons('New deal');
  await app.fillFields(REQUIRED_FIELD_TEXTS);
  await app.getButton(RESULT_LABEL).waitFor();
}

async function saveNewDeal(app: BrowserApp) {
  await enterNewDeal(app);
  await app.pressButtons('Save');
}

async function editFirstDeal(app: BrowserApp) {
  await app.openFirstDeal();
  await app.pressButtons('Edit');
}

async function restartWithDraft(app: BrowserApp) {
  await enterNewDeal(app);
  await app.fillFields({'Deal name': 'Linden Court'});
  await app.enterBackground();
  await app.page.waitForFunction(() => localStorage.getItem('drafts'));
  await app.page.reload();
}

export const EDITOR_STATES: ScreenStates = {
  new: {
    runSteps: app => app.pressButtons('New deal'),
    expectedText: 'Enter purchase price',
  },
  editing: {
    query: 'deals=1',
    runSteps: editFirstDeal,
    expectedLabel: RESULT_LABEL,
  },
  'focused-field': {
    query: 'deals=1',
    async runSteps(app) {
      await editFirstDeal(app);
      await app.getField('Purchase price').click();
    },
    expectedLabel: RESULT_LABEL,
  },
  'unsaved-mode': {
    query: 'deals=3',
    runSteps: app => app.pressButtons('New deal', 'Calculate without saving'),
    expectedText: /^Calculator$/,
  },
  'from-comps': {
    query: 'plan=pro&deals=2',
    runSteps: app =>
      app.pressButtons('New deal', 'Use comps', 'Select all', 'Apply'),
    expectedText: 'Started from your comps',
  },
  'resume-offer': {
    runSteps: restartWithDraft,
    expectedText: 'Pick up where you left off',
  },
  'resume-discard-confirmation': {
    async runSteps(app) {
      await restartWithDraft(app);
      await app.pressButtons('Discard');
    },
    expectedText: 'Discard this input?',
  },
  'field-errors': {
    async runSteps(app) {
      await app.pressButtons('New deal');
      await app.fillFields({
        LTV: '95',
        'Average rent': '',
        Units: '0',
        'Purchase price': '1.800',
        'Deal name': 'Linden Court',
      });
    },
    expectedText: 'Enter an amount like',
  },
  estimates: {
    async runSteps(app) {
      await enterNewDeal(app);
      await app
        .getButton('Confirm operating expenses')
        .scrollIntoViewIfNeeded();
    },
    expectedText: 'Estimate: 45% of income',
  },
  'estimates-outdated': {
    async runSteps(app) {
      await enterNewDeal(app);
      await app.pressButtons('View results', 'Edit');
      await app.fillFields({'Average rent': '2100'});
      await app.getButton('Update operating expenses').scrollIntoViewIfNeeded();
    },
    expectedText: 'Estimates are from earlier figures',
  },
  'trying-price': {
    storage: {deals: [buildCaseDeal('Harbor Row')]},
    async runSteps(app) {
      await app.openFirstDeal();
      await app.pressButtons('Try price');
    },
    expectedText: "Trying the offer guide's figures",
  },
  'entry-bases': {
    query: 'deals=1',
    async runSteps(app) {
      await editFirstDeal(app);
      await app.page.getByRole('radio', {name: 'Annual total'}).first().click();
      await app.selectOption('% of income');
    },
    expectedText: 'Total for all units',
  },
  'entry-basis-refused': {
    async runSteps(app) {
      await app.pressButtons('New deal');
      await app.fillFields({'Operating expenses': '6000'});
      await app.selectOption('% of income');
    },
    expectedText: 'To convert',
  },
  renovation: {
    storage: {deals: [buildCaseDeal('Juniper Court')]},
    async runSteps(app) {
      await editFirstDeal(app);
      await app.getButton('Remove renovation premium').scrollIntoViewIfNeeded();
    },
    expectedLabel: RESULT_LABEL,
  },
  saving: {
    prepareServices: holdWrites,
    runSteps: saveNewDeal,
    expectedLabel: 'Working',
  },
  'save-failed': {
    prepareServices: failWrites,
    showsToast: true,
    runSteps: saveNewDeal,
    expectedText: "Couldn't save",
  },
  'discard-confirmation': {
    async runSteps(app) {
      await enterNewDeal(app);
      await app.pressButtons('Cancel');
    },
    expectedText: 'Discard your changes?',
  },
  'equity-not-positive': {
    async runSteps(app) {
      await enterNewDeal(app);
      await app.fillFields({LTV: '110'});
    },
    expectedText: 'Equity must be positive',
  },
  extreme: {
    storage: {deals: [LONG_NAME_DEAL]},
    runSteps: editFirstDeal,
    expectedLabel: RESULT_LABEL,
  },
  'extreme-unbroken': {
    storage: {deals: [UNBROKEN_NAME_DEAL]},
    runSteps: editFirstDeal,
    expectedLabel: RESULT_LABEL,
  },
};
