import { createSearchStore } from '@/features/places/presentation/search-store';

const PLACE = { id: '1', name: 'RH10 Farm', region: 'England', position: {} };

async function searchLabels(query, searchPlaces = async () => []) {
  const store = createSearchStore({ searchPlaces });
  await store.getState().setQuery(query);
  return store
    .getState()
    .outcome.results.map(({ name, region }) => [name, region]);
}

test('a postcode that is also a locator is labelled as a locator, below any place', async () => {
  expect(await searchLabels('rh10', async () => [PLACE])).toEqual([
    ['RH10 Farm', 'England'],
    ['Locator RH10', 'Maidenhead square centred on −19.5, 163'],
  ]);
});

test('a locator is read when the place list fails', async () => {
  const labels = await searchLabels('DM77', () => Promise.reject(new Error()));
  expect(labels).toHaveLength(1);
});

test('a UTM position with two readings lists both', async () => {
  const labels = await searchLabels('19S 371837 4107791');
  expect(labels.map(([, label]) => label)).toEqual([
    'From UTM, if S is the northern band S',
    'From UTM, if S means south',
  ]);
});
