import { createSlice } from '@reduxjs/toolkit';

export const unsentMessagesSlice = createSlice({ name: 'unsentMessages', initialState: {}, reducers: {} });
