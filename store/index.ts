import AsyncStorage from '@react-native-async-storage/async-storage';
import {
  combineReducers,
  configureStore,
  type EnhancedStore,
  type Reducer,
  type UnknownAction,
} from '@reduxjs/toolkit';
import { persistReducer, persistStore, type Persistor } from 'redux-persist';

import { authSlice } from './authSlice';
import { mapPositionSlice } from './mapPositionSlice';
import { pendingLinkSlice } from './pendingLinkSlice';
import { pendingOrderSlice } from './pendingOrderSlice';
import { planDateSlice } from './planDateSlice';
import { preferencesSlice } from './preferencesSlice';
import { queryCacheSlice, ticketCacheSlice } from './queryCacheSlices';

/** Raise it, and pass `migrate`, when a persisted slice or a cached response changes shape. */
const STORAGE_VERSION = 1;

/** Stores a slice under its own AsyncStorage key. */
function persistSlice<State>(slice: { name: string; reducer: Reducer<State> }) {
  // After its default timeout, redux-persist starts from the initial state and overwrites what was stored.
  return persistReducer(
    { key: slice.name, version: STORAGE_VERSION, storage: AsyncStorage, timeout: 0 },
    slice.reducer,
  );
}

/** Only the slices wrapped in `persistSlice` are written to storage. */
function createRootReducer() {
  return combineReducers({
    auth: authSlice.reducer,
    pendingLink: pendingLinkSlice.reducer,
    planDate: planDateSlice.reducer,
    preferences: persistSlice(preferencesSlice),
    pendingOrder: persistSlice(pendingOrderSlice),
    mapPosition: persistSlice(mapPositionSlice),
    ticketCache: persistSlice(ticketCacheSlice),
    queryCache: persistSlice(queryCacheSlice),
  });
}

export type RootState = ReturnType<ReturnType<typeof createRootReducer>>;
export type AppStore = EnhancedStore<RootState, UnknownAction>;

export interface PersistedStore {
  store: AppStore;
  persistor: Persistor;
}

/** Resolves when every persisted slice has been read from storage. */
export function loadStore(): Promise<PersistedStore> {
  const store = configureStore({
    reducer: createRootReducer(),
    // The actions of redux-persist carry functions. Immer already freezes the state.
    middleware: (getDefaultMiddleware) => getDefaultMiddleware({ serializableCheck: false, immutableCheck: false }),
  });

  return new Promise((resolve) => {
    const persistor = persistStore(store, null, () => resolve({ store, persistor }));
  });
}
