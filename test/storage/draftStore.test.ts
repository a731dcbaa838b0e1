import {createFakeServices} from '../../dev/fakes/fakeServices';
import {createDealForm} from '../../src/domain/dealForm/dealForm';
import {launchStores} from './storeHarness';

function buildDraft(id, formOverrides = {}) {
  return {id, form: {...createDealForm({units: 50}), ...formOverrides}};
}

async function launchWithDrafts(drafts) {
  const services = createFakeServices();
  const {draftStore} = await launchStores(services);
  await Promise.all(drafts.map(draftStore.actions.storeDraft));
  const readAfterRestart = async () =>
    (await launchStores(services)).draftStore.getSnapshot();
  return {services, readAfterRestart, ...draftStore.actions};
}

test('keeps the latest draft of each editor', async () => {
  const latestDraft = buildDraft('first', {name: 'Alder Flats'});

  const {readAfterRestart} = await launchWithDrafts([
    buildDraft('first'),
    buildDraft('second'),
    latestDraft,
  ]);

  expect(await readAfterRestart()).toEqual([latestDraft, buildDraft('second')]);
});

test('clears only the draft with the given id', async () => {
  const {clearDraft, readAfterRestart} = await launchWithDrafts([
    buildDraft('first'),
    buildDraft('second'),
  ]);

  await clearDraft('first');

  expect(await readAfterRestart()).toEqual([buildDraft('second')]);
});

test('writes nothing when clearing an unknown id', async () => {
  const {services, clearDraft} = await launchWithDrafts([]);

  expect(await clearDraft('unknown')).toBe(true);
  expect(services.keyValueStore.values.drafts).toBeUndefined();
});

test.each([
  ['an invalid form', {entries: {}}],
  ['a form above the size limit', {notes: 'a'.repeat(1_800_000)}],
])('refuses %s and keeps the previous draft', async (_description, form) => {
  const {storeDraft, readAfterRestart} = await launchWithDrafts([
    buildDraft('first'),
  ]);

  expect(await storeDraft(buildDraft('first', form))).toBe(false);
  expect(await readAfterRestart()).toEqual([buildDraft('first')]);
});
