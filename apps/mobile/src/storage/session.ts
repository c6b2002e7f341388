import { z } from 'zod';

import type { KeychainService } from '../services/keychain';
import { defineDocument, type DocumentStore } from './documents';

const accountSchema = z.object({ userId: z.string(), email: z.string() });

export type Account = z.infer<typeof accountSchema>;

export interface Credentials {
  account: Account;
  token: string;
}

/** The account that the local data belongs to. It outlives a sign-out. */
export const accountDocument = defineDocument({
  key: 'account',
  version: 1,
  schema: accountSchema.nullable(),
  defaultValue: null,
});

/** Keeps the bearer token in the keychain and in memory, and out of Redux. */
export class SessionStore {
  /** Null while signed out. */
  token: string | null = null;
  /** Verified, but unused until the user decides about another account's data. */
  pendingCredentials: Credentials | null = null;

  constructor(
    private readonly keychain: KeychainService,
    private readonly documents: DocumentStore,
  ) {}

  /** Returns the signed-in account, or null. */
  async restoreSession(): Promise<Account | null> {
    const account = await this.documents.read(accountDocument);
    try {
      if (account === null) {
        // The iOS keychain survives an uninstall, unlike `accountDocument`.
        await this.removeToken();
      } else {
        this.token = await this.keychain.getToken();
      }
    } catch (error) {
      console.warn('Starting signed out: the keychain is unavailable', error);
    }
    return this.token === null ? null : account;
  }

  async saveCredentials({ account, token }: Credentials): Promise<void> {
    await this.keychain.setToken(token);
    await this.documents.update(accountDocument, () => account);
    this.token = token;
    this.pendingCredentials = null;
  }

  async removeToken(): Promise<void> {
    this.token = null;
    await this.keychain.removeToken();
  }
}
