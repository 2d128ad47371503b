import { createFakePreferenceStorage } from '../../../dev/fakes/fake-preferences';
import { createPreferenceStore } from './preference-store';

describe('createPreferenceStore', () => {
  it('stores both of two concurrent updates', async () => {
    const storage = createFakePreferenceStorage();
    const store = createPreferenceStore(storage);

    await Promise.all([store.update({ autoPause: false }), store.update({ language: 'nb' })]);

    expect(await createPreferenceStore(storage).read()).toMatchObject({ autoPause: false, language: 'nb' });
  });

  it('does not overwrite the stored values after a failed read', async () => {
    const storage = createFakePreferenceStorage();
    await createPreferenceStore(storage).update({ language: 'nb' });
    jest.spyOn(storage, 'getItem').mockRejectedValueOnce(new Error('The file is protected.'));
    const store = createPreferenceStore(storage);

    await expect(store.update({ autoPause: false })).rejects.toThrow('The file is protected.');

    expect(await store.read()).toMatchObject({ language: 'nb' });
  });
});
