import {createSlice} from '@reduxjs/toolkit';
import type {PayloadAction} from '@reduxjs/toolkit';
import type {ThemePreference} from '../types/theme';

export const themeSlice = createSlice({
  name: 'theme',
  initialState: 'system' as ThemePreference,
  reducers: {
    themeChosen: (_theme, {payload}: PayloadAction<ThemePreference>) => payload,
  },
});

export const {themeChosen} = themeSlice.actions;
