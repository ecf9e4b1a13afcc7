import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

export interface MapPosition {
  nodeId: string;
  /** Epoch milliseconds. */
  recordedAt: number;
}

interface MapPositionState {
  position: MapPosition | null;
}

const initialState: MapPositionState = { position: null };

export const mapPositionSlice = createSlice({
  name: 'mapPosition',
  initialState,
  reducers: {
    positionRecorded: (_state, action: PayloadAction<MapPosition>) => ({ position: action.payload }),
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectMapPosition: (state) => state.position },
});

export const { positionRecorded } = mapPositionSlice.actions;
export const { selectMapPosition } = mapPositionSlice.selectors;
