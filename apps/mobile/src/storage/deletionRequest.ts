import { differenceInDays } from 'date-fns/differenceInDays';
import { z } from 'zod';

import { defineDocument, type DocumentStore } from './documents';

/** After this, a refused token is taken to have expired. */
const MAX_REQUEST_AGE_DAYS = 7;

/** When `DELETE /account` was last sent. A confirmed deletion clears it with all other data. */
export const deletionRequestDocument = defineDocument({
  key: 'deletionRequestedAt',
  version: 1,
  schema: z.iso.datetime().nullable(),
  defaultValue: null,
});

export async function hasRecentDeletionRequest(
  documents: DocumentStore,
  now: Date,
): Promise<boolean> {
  const requestedAt = await documents.read(deletionRequestDocument);
  return (
    requestedAt !== null &&
    differenceInDays(now, requestedAt) < MAX_REQUEST_AGE_DAYS
  );
}
