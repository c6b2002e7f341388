import { DEFAULT_SETTINGS, settingsSchema } from '../domain/settings';
import { defineDocument } from './documents';

export const settingsDocument = defineDocument({
  key: 'settings',
  version: 1,
  schema: settingsSchema,
  defaultValue: DEFAULT_SETTINGS,
});
