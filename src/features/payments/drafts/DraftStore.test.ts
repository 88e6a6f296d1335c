import { createMemoryFiles, createMemoryStorage } from '../../../../dev/services/memoryStorage';
import { DraftStore } from './DraftStore';

const IMAGE = { uri: 'cache/picked', mimeType: 'image/jpeg' };
const DRAFT = { id: 'payment', userId: 'sunita', orgId: 'jyoti', values: { amount: '500' }, image: IMAGE };

function createDevice() {
  const contents = new Map([[IMAGE.uri, new Uint8Array([1])]]);
  const files = createMemoryFiles(contents);
  const services = { files, keyValueStorage: createMemoryStorage(), crashReporter: { reportError: jest.fn() } };
  const listDurableUris = () => [...contents.keys()].filter(uri => uri.startsWith('durable/'));
  return { services, listDurableUris, draftStore: new DraftStore(services) };
}

test('saving after a restart replaces the draft and its image', async () => {
  const { services, listDurableUris, draftStore } = createDevice();
  await draftStore.saveDraft(DRAFT);

  const restartedStore = new DraftStore(services);
  await restartedStore.saveDraft({ ...DRAFT, values: { amount: '700' } });

  const { drafts } = restartedStore.store.getState();
  expect(drafts).toMatchObject([{ id: 'payment', values: { amount: '700' } }]);
  expect(listDurableUris()).toEqual([`durable/${drafts[0].image.fileName}`]);
});

test('a failed save keeps the earlier draft and its image', async () => {
  const { services, listDurableUris, draftStore } = createDevice();
  await draftStore.saveDraft(DRAFT);
  jest.spyOn(services.keyValueStorage, 'setItem').mockRejectedValue(new Error('The disk is full.'));

  await expect(draftStore.saveDraft({ ...DRAFT, values: {} })).rejects.toMatchObject({ code: 'storage_failed' });

  const [draft] = draftStore.store.getState().drafts;
  expect(draft.values).toEqual(DRAFT.values);
  expect(listDurableUris()).toContain(`durable/${draft.image.fileName}`);
});

test('deleting a draft leaves nothing on the phone', async () => {
  const { services, listDurableUris, draftStore } = createDevice();
  await draftStore.saveDraft(DRAFT);

  await draftStore.deleteDraft(DRAFT.id);

  expect(await services.keyValueStorage.getAllKeys()).toEqual([]);
  expect(listDurableUris()).toEqual([]);
});
