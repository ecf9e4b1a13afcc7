import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import { signedOut } from './authSlice';

interface PlanDateState {
  /** The date that the user chose to plan. Null follows the next visit. */
  date: string | null;
}

const initialState: PlanDateState = { date: null };

export const planDateSlice = createSlice({
  name: 'planDate',
  initialState,
  reducers: {
    planDateSelected(state, action: PayloadAction<string>) {
      state.date = action.payload;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, () => initialState),
  selectors: { selectPlanDate: (state) => state.date },
});

export const { planDateSelected } = planDateSlice.actions;
export const { selectPlanDate } = planDateSlice.selectors;
