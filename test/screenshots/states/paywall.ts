import type {BrowserApp} from '../../support/browserApp';
import type {ScreenState, ScreenStates} from './screenState';

/** Opens the Paywall at the free limit, then presses `buttonNames` in turn. */
function defineState(
  expectedText: string,
  ...buttonNames: string[]
): ScreenState {
  return {
    query: 'deals=3',
    runSteps: app => app.pressButtons('New deal', ...buttonNames),
    expectedText,
  };
}

async function openFromSettings(app: BrowserApp) {
  await app.openTab('Settings');
  await app.pressButtons(/^Perdoor Pro/);
}

export const PAYWALL_STATES: ScreenStates = {
  loading: {
    ...defineState('Loading plans'),
    prepareServices: ({billing}) => {
      billing.getPlans = () => new Promise(() => {});
    },
  },
  plans: defineState('$79.99'),
  'plans-failed': {...defineState('Retry'), query: 'deals=3&billing=offline'},
  purchasing: {
    ...defineState('$79.99', 'Purchase'),
    prepareServices: ({billing}) => {
      billing.purchase = () => new Promise(() => {});
    },
    expectedLabel: 'Working',
  },
  offline: {
    ...defineState("You're offline", 'Purchase'),
    prepareServices: ({connectivity}) => connectivity.setIsOffline(true),
  },
  declined: {
    async runSteps(app) {
      await openFromSettings(app);
      await app.getButton('Purchase').waitFor();
      await app.updateServices(({billing}) => billing.setMode('refusing'));
      await app.pressButtons('Purchase');
    },
    expectedText: 'The store declined the request.',
  },
  pending: {
    ...defineState('Waiting for approval', 'Purchase'),
    query: 'deals=3&billing=pending',
  },
  'nothing-to-restore': defineState('Nothing to restore', 'Restore'),
  'purchased-toast': {
    showsToast: true,
    async runSteps(app) {
      await openFromSettings(app);
      await app.pressButtons('Purchase');
    },
    expectedText: 'Perdoor Pro is active',
  },
  subscribed: {
    query: 'plan=pro',
    runSteps: openFromSettings,
    expectedText: 'Manage subscription',
  },
};
