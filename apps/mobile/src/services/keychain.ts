/** Holds the bearer token. Every method rejects when the keychain is unavailable. */
export interface KeychainService {
  getToken(): Promise<string | null>;
  setToken(token: string): Promise<void>;
  removeToken(): Promise<void>;
}
