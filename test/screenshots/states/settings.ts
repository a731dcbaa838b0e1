import type {ScreenState, ScreenStates} from './screenState';

/** Opens Settings, then presses `buttonNames` in turn. */
function defineState(
  expectedText: string,
  ...buttonNames: (string | RegExp)[]
): ScreenState {
  return {
    query: 'deals=2',
    async runSteps(app) {
      await app.openTab('Settings');
      await app.pressButtons(...buttonNames);
    },
    expectedText,
  };
}

export const SETTINGS_STATES: ScreenStates = {
  free: defineState('Free plan'),
  pro: {...defineState('Active'), query: 'plan=pro&deals=2'},
  'pro-unconfirmed': {
    ...defineState('Pro is paused'),
    query: 'billing=offline',
    storage: {
      entitlement: {
        isPro: true,
        productId: 'perdoor.pro.yearly',
        expiresAt: null,
        checkedAt: '2020-01-01T00:00:00.000Z',
      },
    },
  },
  restoring: {
    ...defineState('Free plan', 'Restore purchases'),
    prepareServices: ({billing}) => {
      billing.restore = () => new Promise(() => {});
    },
    expectedLabel: 'Restoring',
  },
  defaults: defineState('Reset to standard', 'Default assumptions'),
  targets: defineState('Minimum DSCR', /^Targets/),
  currency: {
    async runSteps(app) {
      await app.openTab('Settings');
      await app.selectOption('Other');
      await app.fillFields({Symbol: 'CHF'});
    },
    expectedText: 'Amounts read CHF',
  },
  method: {
    ...defineState('How returns are calculated', 'How returns are calculated'),
    expectedLabel: 'Back',
  },
  privacy: defineState('Privacy policy', 'Privacy and terms'),
  terms: {
    async runSteps(app) {
      await app.openTab('Settings');
      await app.pressButtons('Privacy and terms');
      await app.selectOption('Terms of use');
    },
    expectedText: 'Terms of use',
  },
};
