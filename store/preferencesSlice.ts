import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

import type { Language } from '@/locales';

import { signedOut } from './authSlice';

interface PreferencesState {
  /** Null follows the phone's language. */
  language: Language | null;
  isStepFreeRoutePreferred: boolean;
  hasSeenReminderOffer: boolean;
}

const initialState: PreferencesState = { language: null, isStepFreeRoutePreferred: false, hasSeenReminderOffer: false };

export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    languageSelected(state, action: PayloadAction<Language>) {
      state.language = action.payload;
    },
    stepFreeRoutePreferenceChanged(state, action: PayloadAction<boolean>) {
      state.isStepFreeRoutePreferred = action.payload;
    },
    reminderOfferSeen(state) {
      state.hasSeenReminderOffer = true;
    },
  },
  extraReducers: (builder) => builder.addCase(signedOut, (state) => ({ ...initialState, language: state.language })),
  selectors: {
    selectLanguagePreference: (state) => state.language,
    selectIsStepFreeRoutePreferred: (state) => state.isStepFreeRoutePreferred,
    selectHasSeenReminderOffer: (state) => state.hasSeenReminderOffer,
  },
});

export const { languageSelected, stepFreeRoutePreferenceChanged, reminderOfferSeen } = preferencesSlice.actions;
export const { selectLanguagePreference, selectIsStepFreeRoutePreferred, selectHasSeenReminderOffer } =
  preferencesSlice.selectors;
