import type {Deal} from './deal';
import {calculateLeveredIrrOutcome} from './underwriting/irrOutcome';

export type DealSortOrder = 'updated' | 'irr' | 'price' | 'name';

/** A longer list offers search and sorting. */
export const MAX_UNSEARCHED_DEAL_COUNT = 8;

/** Deals are immutable, so a value derived from one stays valid. */
function memoizeByDeal<Value>(derive: (deal: Deal) => Value) {
  const cache = new WeakMap<Deal, Value>();
  return (deal: Deal): Value => {
    const value = cache.get(deal) ?? derive(deal);
    cache.set(deal, value);
    return value;
  };
}

/** Lower case, without accents, and with the apostrophe that iOS types made plain. */
function normalizeText(text: string): string {
  return text
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .toLowerCase();
}

const getSearchText = memoizeByDeal(deal =>
  normalizeText(`${deal.name} ${deal.notes ?? ''}`),
);

/** Padding each number makes "Phase 2" precede "Phase 10". */
const getNameSortKey = memoizeByDeal(deal =>
  normalizeText(deal.name).replace(/\d+/g, digits => digits.padStart(8, '0')),
);

const getIrrSortKey = memoizeByDeal(deal => {
  const {irr, nullCause} = calculateLeveredIrrOutcome(deal.inputs);
  return irr ?? (nullCause === 'aboveRange' ? Infinity : -Infinity);
});

/** Keeps the deals whose name or notes contain every word of `query`. */
export function searchDeals(
  deals: readonly Deal[],
  query: string,
): readonly Deal[] {
  const words = normalizeText(query).split(/\s+/).filter(Boolean);
  return words.length === 0
    ? deals
    : deals.filter(deal =>
        words.every(word => getSearchText(deal).includes(word)),
      );
}

/** Each key ascends, so a negated number sorts highest first. */
const SORT_KEY_GETTERS = {
  irr: (deal: Deal) => -getIrrSortKey(deal),
  price: (deal: Deal) => -deal.inputs.price,
  name: getNameSortKey,
};

/** `deals` must be ordered by last update, which then breaks ties. */
export function sortDeals(
  deals: readonly Deal[],
  order: DealSortOrder,
): readonly Deal[] {
  if (order === 'updated') {
    return deals;
  }
  return deals
    .map(deal => ({deal, key: SORT_KEY_GETTERS[order](deal)}))
    .sort((a, b) => Number(a.key > b.key) - Number(a.key < b.key))
    .map(({deal}) => deal);
}
