import {z} from 'zod';
import {dealFormSchema, type DealForm} from '../domain/dealForm/dealForm';
import type {KeyValueStore} from '../services/KeyValueStore';
import type {Observable} from './observable';
import {createPersistedValue} from './persistedValue';

/** The unsaved input of one editor. */
export type Draft = {id: string; form: DealForm};

/** Each action resolves false when the change was not stored. */
export type DraftActions = {
  /** Replaces the draft with the same id, or appends `draft`. */
  storeDraft(draft: Draft): Promise<boolean>;
  clearDraft(id: string): Promise<boolean>;
};

export type DraftStore = Observable<readonly Draft[]> & {
  load(): Promise<void>;
  actions: DraftActions;
};

const draftSchema = z.object({id: z.string(), form: dealFormSchema});

function parseDrafts(json: unknown): readonly Draft[] {
  const records: unknown[] = Array.isArray(json) ? json : [];
  return records.flatMap(record => draftSchema.safeParse(record).data ?? []);
}

function upsertDraft(drafts: readonly Draft[], draft: Draft): readonly Draft[] {
  return drafts.some(({id}) => id === draft.id)
    ? drafts.map(existing => (existing.id === draft.id ? draft : existing))
    : [...drafts, draft];
}

function removeDraft(drafts: readonly Draft[], id: string): readonly Draft[] {
  const remainingDrafts = drafts.filter(draft => draft.id !== id);
  return remainingDrafts.length === drafts.length ? drafts : remainingDrafts;
}

export function createDraftStore(keyValueStore: KeyValueStore): DraftStore {
  const {update, ...store} = createPersistedValue(
    keyValueStore,
    'drafts',
    parseDrafts,
  );
  return {
    ...store,
    actions: {
      storeDraft: draft =>
        update(drafts => upsertDraft(drafts, draftSchema.parse(draft))),
      clearDraft: id => update(drafts => removeDraft(drafts, id)),
    },
  };
}
