/** Stored data was written by a later release. The data is left unchanged. */
export class NewerVersionError extends Error {
  name = 'NewerVersionError';

  constructor(storeName: string, storedVersion: number, latestVersion: number) {
    super(
      `${storeName} version must be at most ${latestVersion}, got ${storedVersion}`,
    );
  }
}
