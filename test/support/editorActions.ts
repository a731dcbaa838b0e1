import {screen} from '@testing-library/react-native';
import {buildDeal} from './dealBuilders';
import {fillFields, openDeal, pressButton, renderApp} from './renderApp';

/** Year 1 EGI is 20,520 per unit at the default vacancy. */
export const REQUIRED_TEXTS = {
  'Purchase price': '10,000,000',
  Units: '50',
  'Average rent': '1,800',
};

/** Starts the app and fills the editor of a new deal with `textsByLabel`. */
export async function openNewEditor(textsByLabel = {}, options = {}) {
  const services = await renderApp(options);
  await pressButton('New deal');
  await fillFields(textsByLabel);
  return services;
}

/** Starts the app with `deal` as the only saved deal, and edits it. */
export async function openSavedEditor(deal = buildDeal(), options = {}) {
  const services = await renderApp({deals: [deal], ...options});
  await openDeal(deal.name);
  await pressButton('Edit');
  return services;
}

export function getField(label) {
  return screen.getByLabelText(label);
}

export function getSummaryStrip() {
  return screen.getByLabelText(/^Summary: /);
}
