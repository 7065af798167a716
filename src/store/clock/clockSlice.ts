import { createSlice, type PayloadAction } from '@reduxjs/toolkit';
import type { CalendarDate } from '../../domain/calendar';

export const clockSlice = createSlice({
  name: 'clock',
  initialState: { today: '1970-01-01' },
  reducers: {
    todayChanged: (state, action: PayloadAction<CalendarDate>) => {
      state.today = action.payload;
    },
  },
  selectors: {
    selectToday: (state): CalendarDate => state.today,
  },
});

export const { todayChanged } = clockSlice.actions;
export const { selectToday } = clockSlice.selectors;
