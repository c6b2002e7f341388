import type {
  ThunkAction,
  ThunkDispatch,
  UnknownAction,
} from '@reduxjs/toolkit';

import type { Dependencies } from './dependencies';
import type { RootState } from './rootReducer';

export type AppDispatch = ThunkDispatch<RootState, Dependencies, UnknownAction>;

export type AppThunk<Result = void> = ThunkAction<
  Result,
  RootState,
  Dependencies,
  UnknownAction
>;
