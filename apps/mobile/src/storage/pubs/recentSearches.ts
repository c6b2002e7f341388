import { z } from 'zod';

import { recentSearchSchema } from '../../domain/pubs/search';
import { defineDocument } from '../documents';

/** Latest first. */
export const recentSearchesDocument = defineDocument({
  key: 'recentSearches',
  version: 1,
  schema: z.array(recentSearchSchema),
  defaultValue: [],
});
