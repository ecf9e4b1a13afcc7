import { createAction, createSlice } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

export interface CachedQuery {
  /** The query key as JSON. */
  queryHash: string;
  dataJson: string;
  /** Epoch milliseconds. */
  updatedAt: number;
}

interface QueryCacheState {
  /** Most recently written first. */
  entries: CachedQuery[];
}

/** Android cannot read an AsyncStorage value above 2 MB. Escaping and UTF-8 take under 3 bytes per character. */
export const MAX_QUERY_CACHE_LENGTH = 600_000;

export const queryCached = createAction<CachedQuery>('queryCache/queryCached');
export const queryEvicted = createAction<string>('queryCache/queryEvicted');

const initialState: QueryCacheState = { entries: [] };

function isTicketQuery(entry: CachedQuery): boolean {
  return entry.queryHash.startsWith('["tickets"');
}

function omitEntry(state: QueryCacheState, queryHash: string): CachedQuery[] {
  return state.entries.filter((entry) => entry.queryHash !== queryHash);
}

function limitTotalLength(entries: CachedQuery[]): CachedQuery[] {
  const keptEntries: CachedQuery[] = [];
  let totalLength = 0;
  for (const entry of entries) {
    const entryLength = entry.queryHash.length + entry.dataJson.length;
    if (totalLength + entryLength <= MAX_QUERY_CACHE_LENGTH) {
      keptEntries.push(entry);
      totalLength += entryLength;
    }
  }
  return keptEntries;
}

/** Tickets have a storage key of their own, so that no other data can evict or corrupt them. They never expire. */
export const ticketCacheSlice = createSlice({
  name: 'ticketCache',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(queryCached, (state, { payload }) => {
        if (isTicketQuery(payload)) {
          state.entries = [payload, ...omitEntry(state, payload.queryHash)];
        }
      })
      .addCase(signedOut, () => initialState),
});

export const queryCacheSlice = createSlice({
  name: 'queryCache',
  initialState,
  reducers: {},
  extraReducers: (builder) =>
    builder
      .addCase(queryCached, (state, { payload }) => {
        if (!isTicketQuery(payload)) {
          state.entries = limitTotalLength([payload, ...omitEntry(state, payload.queryHash)]);
        }
      })
      .addCase(queryEvicted, (state, { payload }) => {
        state.entries = omitEntry(state, payload);
      })
      .addCase(signedOut, () => initialState),
});
