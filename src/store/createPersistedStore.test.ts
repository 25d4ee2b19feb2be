import { z } from 'zod';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { createPersistedStore } from './createPersistedStore';

test('a store that was never detached stops saving to the storage of the earlier account', async () => {
  const schema = z.object({ page: z.int() });
  const store = createPersistedStore({ key: 'position', version: 1, schema }, { page: 1 });
  const earlierStorage = createMemoryStorage();
  await store.attach(earlierStorage, console.warn);

  await store.attach(createMemoryStorage(), console.warn);
  store.setState({ page: 300 });

  expect(await earlierStorage.getAllKeys()).toEqual([]);
});
