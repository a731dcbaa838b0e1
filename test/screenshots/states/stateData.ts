import type {PreviewServices} from '../../../dev/browser/previewServices';
import {buildDeal, getCaseInputs} from '../../support/dealBuilders';

/** Both names have the maximum length of 60 characters. */
const LONG_NAME =
  'The Residences at Westminster Commons and Meadowbrook Garden';
const UNBROKEN_NAME =
  'WestminsterCommonsMeadowbrookGardenHomesAndTownhomesPhaseTwo';

/** The maximum price, with an income that supports it. */
export const LONG_NAME_DEAL = buildDeal({
  name: LONG_NAME,
  inputs: {
    price: 1e12,
    units: 10_000,
    avgMonthlyRent: 1_050_000,
    opexPerUnitYr: 4_800_000,
  },
});

/** The maximum price on an ordinary income, which gives the longest losses. */
export const UNBROKEN_NAME_DEAL = buildDeal({
  name: UNBROKEN_NAME,
  inputs: {price: 1e12, units: 1, holdYears: 15},
});

export const EXTREME_DEALS = [LONG_NAME_DEAL, UNBROKEN_NAME_DEAL];

export const DEAL_WITH_NOTES = buildDeal({
  notes: 'Roofs replaced in 2021. The seller wants to close before June.',
});

/** The fields that give a first result. */
export const REQUIRED_FIELD_TEXTS = {
  'Purchase price': '10000000',
  Units: '50',
  'Average rent': '1800',
};

/** A deal with the inputs of a case in test/fixtures/deals.json. */
export function buildCaseDeal(caseName: string, name = caseName) {
  return buildDeal({name, inputs: getCaseInputs(caseName)});
}

export function holdWrites({keyValueStore}: PreviewServices) {
  keyValueStore.setItem = () => new Promise(() => {});
}

export function failWrites({keyValueStore}: PreviewServices) {
  keyValueStore.setItem = () =>
    Promise.reject(new Error('Injected write failure'));
}
