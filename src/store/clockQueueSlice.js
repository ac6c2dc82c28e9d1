import { createSlice } from '@reduxjs/toolkit';

export default createSlice({ name: 'clockQueue', initialState: {}, reducers: {} });
