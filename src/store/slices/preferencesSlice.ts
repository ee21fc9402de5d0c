import { createSlice, type PayloadAction } from '@reduxjs/toolkit';

export type Appearance = 'system' | 'light' | 'dark';

type PreferencesState = { appearance: Appearance };

const initialState: PreferencesState = { appearance: 'system' };

/** Choices that belong to the phone, and so outlive a sign-out. */
export const preferencesSlice = createSlice({
  name: 'preferences',
  initialState,
  reducers: {
    appearanceChanged(state, action: PayloadAction<Appearance>) {
      state.appearance = action.payload;
    },
  },
  selectors: {
    selectAppearance: (state) => state.appearance,
  },
});

export const { appearanceChanged } = preferencesSlice.actions;
export const { selectAppearance } = preferencesSlice.selectors;
