import { useCallback } from 'react';

import type { Settings } from '../domain/settings';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { saveSettings, selectSettings } from '../store/settingsSlice';

/** `updateSettings` rejects, and changes nothing, when the write fails. */
export function useSettings() {
  const dispatch = useAppDispatch();
  const settings = useAppSelector(selectSettings);
  const updateSettings = useCallback(
    (changes: Partial<Settings>) => dispatch(saveSettings(changes)),
    [dispatch],
  );
  return { settings, updateSettings };
}
