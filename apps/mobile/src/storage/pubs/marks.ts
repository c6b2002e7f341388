import { z } from 'zod';

import { hasAnyMark, pubMarkSchema } from '../../domain/pubs/marks';
import { defineDocument, type DocumentStore } from '../documents';

/** Keyed by pub id. */
export const marksDocument = defineDocument({
  key: 'marks',
  version: 1,
  schema: z.record(z.string(), pubMarkSchema),
  defaultValue: {},
});

export async function listMarkedPubIds(
  documents: DocumentStore,
): Promise<string[]> {
  const marks = await documents.read(marksDocument);
  return Object.values(marks)
    .filter(hasAnyMark)
    .map(mark => mark.pubId);
}
