import type {Deal} from '../domain/deal';
import {parseDeal} from '../domain/dealSchema';
import {
  countUtf8Bytes,
  getJsonFields,
  parseJson,
} from '../domain/serialization';
import type {KeyValueStore} from '../services/KeyValueStore';
import {backUpRawValue, MAX_VALUE_BYTES} from './rawValues';

const DEALS_KEY = 'deals';

/** The elements of the JSON array under the `deals` key. */
export type DealRecords = {
  deals: readonly Deal[];
  /** Invalid, of a newer version, or with a repeated id. Written back as read. */
  unreadableRecords: readonly unknown[];
};

/** Newest first. Deals updated at the same instant keep their order. */
export function sortByLastUpdate(deals: readonly Deal[]): Deal[] {
  return deals
    .map(deal => ({deal, updateTime: Date.parse(deal.updatedAt)}))
    .sort((first, second) => second.updateTime - first.updateTime)
    .map(({deal}) => deal);
}

export function collectRecordIds(records: DealRecords): Set<unknown> {
  return new Set([
    ...records.deals.map(deal => deal.id),
    ...records.unreadableRecords.map(record => getJsonFields(record).id),
  ]);
}

function partitionRecords(records: unknown[]): DealRecords {
  const dealsById = new Map<string, Deal>();
  const unreadableRecords: unknown[] = [];
  for (const record of records) {
    const result = parseDeal(record);
    if (result.ok && !dealsById.has(result.deal.id)) {
      dealsById.set(result.deal.id, result.deal);
    } else {
      unreadableRecords.push(record);
    }
  }
  return {deals: sortByLastUpdate([...dealsById.values()]), unreadableRecords};
}

/**
 * A stored value that is not a JSON array is backed up and read as empty.
 * Rejects when the read or that backup fails.
 */
export async function readDealRecords(
  keyValueStore: KeyValueStore,
): Promise<DealRecords & {wasCorruptValueBackedUp: boolean}> {
  const rawValue = (await keyValueStore.getItem(DEALS_KEY)) ?? '[]';
  const json = parseJson(rawValue);
  if (Array.isArray(json)) {
    return {...partitionRecords(json), wasCorruptValueBackedUp: false};
  }
  await backUpRawValue(keyValueStore, DEALS_KEY, rawValue);
  return {deals: [], unreadableRecords: [], wasCorruptValueBackedUp: true};
}

function serializeRecords({deals, unreadableRecords}: DealRecords): string {
  return JSON.stringify([...deals, ...unreadableRecords]);
}

/** Refuses only growth past the size limit, so that deleting always works. */
export async function writeDealRecords(
  keyValueStore: KeyValueStore,
  records: DealRecords,
  previousRecords: DealRecords,
): Promise<'storageFull' | 'writeFailed' | null> {
  try {
    const rawValue = serializeRecords(records);
    const byteCount = countUtf8Bytes(rawValue);
    if (
      byteCount > MAX_VALUE_BYTES &&
      byteCount > countUtf8Bytes(serializeRecords(previousRecords))
    ) {
      return 'storageFull';
    }
    await keyValueStore.setItem(DEALS_KEY, rawValue);
    return null;
  } catch {
    return 'writeFailed';
  }
}
