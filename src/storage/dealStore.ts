import {DEAL_SCHEMA_VERSION, type Deal, type DealContent} from '../domain/deal';
import {canSaveEdit, countFreeSlots} from '../domain/dealLimit';
import {buildDuplicateName} from '../domain/dealName';
import {parseDeal} from '../domain/dealSchema';
import type {AppServices} from '../services/AppServices';
import {
  collectRecordIds,
  readDealRecords,
  sortByLastUpdate,
  writeDealRecords,
  type DealRecords,
} from './dealRecords';
import {createObservable, type Observable} from './observable';
import {createTaskQueue} from './taskQueue';

export type DealsState = {
  status: 'loading' | 'ready' | 'readError';
  /** Newest update first. An unchanged deal keeps its identity. */
  deals: readonly Deal[];
  unreadableRecordCount: number;
  wasCorruptValueBackedUp: boolean;
};

export type DealWriteFailure =
  'limitReached' | 'storageFull' | 'writeFailed' | 'notLoaded' | 'notFound';

type FailedWrite = {ok: false; failure: DealWriteFailure};
type SaveResult = {ok: true; deal: Deal} | FailedWrite;
type DeleteResult = {ok: true} | FailedWrite;
type ImportResult =
  {ok: true; importedDeals: Deal[]; skippedDeals: Deal[]} | FailedWrite;

/** No action rejects. */
export type DealActions = {
  /** Reads the deals, unless a read has already succeeded. */
  loadDeals(): Promise<void>;
  /** Saves a new deal when `dealId` is null or no longer exists. */
  saveDeal(content: DealContent, dealId: string | null): Promise<SaveResult>;
  duplicateDeal(dealId: string): Promise<SaveResult>;
  deleteDeal(dealId: string): Promise<DeleteResult>;
  /** Takes as many as fit, in order. With no room it fails with `limitReached`. */
  importDeals(deals: readonly Deal[]): Promise<ImportResult>;
};

export type DealStore = Observable<DealsState> & {actions: DealActions};

function buildFailure(failure: DealWriteFailure): FailedWrite {
  return {ok: false, failure};
}

/** `resolveIsPro` is called inside the write queue, at each limit check. */
export function createDealStore(
  services: AppServices,
  resolveIsPro: () => Promise<boolean>,
): DealStore {
  const {keyValueStore} = services;
  const {getSnapshot, subscribe, setSnapshot} = createObservable<DealsState>({
    status: 'loading',
    deals: [],
    unreadableRecordCount: 0,
    wasCorruptValueBackedUp: false,
  });
  const enqueueTask = createTaskQueue();
  let records: DealRecords = {deals: [], unreadableRecords: []};

  async function loadDeals(): Promise<void> {
    if (getSnapshot().status === 'ready') {
      return;
    }
    const result = await readDealRecords(keyValueStore).catch(() => null);
    if (result === null) {
      setSnapshot({...getSnapshot(), status: 'readError'});
      return;
    }
    records = result;
    setSnapshot({
      status: 'ready',
      deals: result.deals,
      unreadableRecordCount: result.unreadableRecords.length,
      wasCorruptValueBackedUp: result.wasCorruptValueBackedUp,
    });
  }

  /** Writes `deals`, and only then publishes them and returns `success`. */
  async function commitDeals<Success>(
    deals: readonly Deal[],
    success: Success,
  ): Promise<Success | FailedWrite> {
    const nextRecords = {...records, deals: sortByLastUpdate(deals)};
    const failure = await writeDealRecords(keyValueStore, nextRecords, records);
    if (failure !== null) {
      return buildFailure(failure);
    }
    records = nextRecords;
    setSnapshot({...getSnapshot(), deals: records.deals});
    return success;
  }

  function findDeal(dealId: string | null): Deal | undefined {
    return records.deals.find(deal => deal.id === dealId);
  }

  async function saveDeal(
    content: DealContent,
    dealId: string | null,
  ): Promise<SaveResult> {
    const existingDeal = findDeal(dealId);
    const isPro = await resolveIsPro();
    const isWithinLimit = existingDeal
      ? canSaveEdit(records.deals.length, isPro)
      : countFreeSlots(records.deals.length, isPro) > 0;
    if (!isWithinLimit) {
      return buildFailure('limitReached');
    }
    const timestamp = services.getCurrentTime().toISOString();
    // A record that fails validation would be unreadable at the next launch.
    const result = parseDeal({
      ...content,
      id: existingDeal?.id ?? services.createId(),
      createdAt: existingDeal?.createdAt ?? timestamp,
      updatedAt: timestamp,
      schemaVersion: DEAL_SCHEMA_VERSION,
    });
    if (!result.ok) {
      return buildFailure('writeFailed');
    }
    const otherDeals = records.deals.filter(deal => deal !== existingDeal);
    return commitDeals([result.deal, ...otherDeals], result);
  }

  async function duplicateDeal(dealId: string): Promise<SaveResult> {
    const deal = findDeal(dealId);
    return deal
      ? saveDeal({...deal, name: buildDuplicateName(deal.name)}, null)
      : buildFailure('notFound');
  }

  async function deleteDeal(dealId: string): Promise<DeleteResult> {
    const otherDeals = records.deals.filter(deal => deal.id !== dealId);
    return otherDeals.length < records.deals.length
      ? commitDeals(otherDeals, {ok: true} as const)
      : buildFailure('notFound');
  }

  async function importDeals(deals: readonly Deal[]): Promise<ImportResult> {
    const isPro = await resolveIsPro();
    const slotCount = countFreeSlots(records.deals.length, isPro);
    if (slotCount === 0) {
      return buildFailure('limitReached');
    }
    const usedIds = collectRecordIds(records);
    const importedDeals = deals.slice(0, slotCount).map(deal => {
      const id = usedIds.has(deal.id) ? services.createId() : deal.id;
      usedIds.add(id);
      return {...deal, id};
    });
    return commitDeals([...importedDeals, ...records.deals], {
      ok: true,
      importedDeals,
      skippedDeals: deals.slice(slotCount),
    } as const);
  }

  function enqueueWrite<Result>(
    write: () => Promise<Result>,
  ): Promise<Result | FailedWrite> {
    return enqueueTask<Result | FailedWrite>(async () =>
      getSnapshot().status === 'ready' ? write() : buildFailure('notLoaded'),
    ).catch(() => buildFailure('writeFailed'));
  }

  return {
    getSnapshot,
    subscribe,
    actions: {
      loadDeals: () => enqueueTask(loadDeals),
      saveDeal: (content, id) => enqueueWrite(() => saveDeal(content, id)),
      duplicateDeal: id => enqueueWrite(() => duplicateDeal(id)),
      deleteDeal: id => enqueueWrite(() => deleteDeal(id)),
      importDeals: deals => enqueueWrite(() => importDeals(deals)),
    },
  };
}
