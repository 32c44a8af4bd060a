import {
  combineSlices,
  configureStore,
  createListenerMiddleware,
  type Store,
  type ThunkDispatch,
  type TypedStartListening,
  type UnknownAction,
} from '@reduxjs/toolkit';

import type { DataContext } from '@app/db/DataContext';
import { toCalendarDate } from '@app/domain/calendarDate';

import { api } from './api';
import { reminderPermissionSlice } from './reminderPermissionSlice';
import { todaySlice } from './todaySlice';
import { undoSlice } from './undoSlice';

const rootReducer = combineSlices(
  api,
  reminderPermissionSlice,
  todaySlice,
  undoSlice,
);

export type RootState = ReturnType<typeof rootReducer>;

export type AppDispatch = ThunkDispatch<RootState, DataContext, UnknownAction>;

export type AppStore = Store<RootState> & {
  dispatch: AppDispatch;
  startListening: TypedStartListening<RootState, AppDispatch, DataContext>;
};

export function createStore(context: DataContext): AppStore {
  const { middleware: listenerMiddleware, startListening } =
    createListenerMiddleware<RootState, AppDispatch, DataContext>({
      extra: context,
      onError: error => context.crashReporter.captureException(error),
    });
  const store = configureStore({
    reducer: rootReducer,
    preloadedState: { today: toCalendarDate(context.clock.getNow()) },
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: context },
        // Both development checks traverse every cached row on each action.
        immutableCheck: false,
        serializableCheck: false,
      })
        .prepend(listenerMiddleware)
        .concat(api.middleware),
  });
  return { ...store, startListening };
}
