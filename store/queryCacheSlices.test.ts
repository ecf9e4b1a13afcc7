import { MAX_QUERY_CACHE_LENGTH, queryCached, queryCacheSlice, ticketCacheSlice } from './queryCacheSlices';

function cacheQuery(resourceName, dataLength) {
  return queryCached({ queryHash: JSON.stringify([resourceName]), dataJson: 'x'.repeat(dataLength), updatedAt: 0 });
}

function getCachedHashes(slice, actions) {
  return actions.reduce(slice.reducer, undefined).entries.map((entry) => entry.queryHash);
}

it('evicts the oldest result when the cache is full', () => {
  const actions = ['plan', 'members', 'wallets'].map((name) => cacheQuery(name, MAX_QUERY_CACHE_LENGTH * 0.4));

  expect(getCachedHashes(queryCacheSlice, actions)).toEqual(['["wallets"]', '["members"]']);
});

it('skips a result that is larger than the cache and keeps the others', () => {
  const actions = [cacheQuery('plan', 10), cacheQuery('catalog', MAX_QUERY_CACHE_LENGTH)];

  expect(getCachedHashes(queryCacheSlice, actions)).toEqual(['["plan"]']);
});

it('keeps tickets apart from other results', () => {
  const actions = [cacheQuery('tickets', 10), cacheQuery('plan', 10)];

  expect(getCachedHashes(ticketCacheSlice, actions)).toEqual(['["tickets"]']);
  expect(getCachedHashes(queryCacheSlice, actions)).toEqual(['["plan"]']);
});
