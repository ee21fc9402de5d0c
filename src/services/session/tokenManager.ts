import type { AxiosInstance } from 'axios';

import { exchangeRefreshToken, isInvalidGrantError, type Tokens } from '@/api/oauth';
import type { TokenStorage } from '@/services/adapters/tokenStorage';

import { readSecret, removeSecret, writeSecret } from './secrets';

const EXPIRY_MARGIN_MS = 30_000;

/** Holds the session's tokens and runs one refresh at a time. */
export class TokenManager {
  /** Undefined until the storage has been read. */
  private tokens: Tokens | null | undefined;
  private pendingRefresh: Promise<string> | null = null;
  private sessionNumber = 0;

  constructor(
    private readonly storage: TokenStorage,
    private readonly publicClient: AxiosInstance,
    private readonly onSessionRejected: () => void,
  ) {}

  /** Returns a number that changes whenever a session ends. */
  getSessionNumber(): number {
    return this.sessionNumber;
  }

  async loadTokens(): Promise<Tokens | null> {
    if (this.tokens !== undefined) return this.tokens;
    const storedTokens = await readSecret(this.storage, 'tokens');
    if (this.tokens === undefined) this.tokens = storedTokens;
    return this.tokens;
  }

  async saveTokens(tokens: Tokens): Promise<void> {
    // Using a refresh token that is not stored yet would invalidate the stored one.
    const { sessionNumber } = this;
    await writeSecret(this.storage, 'tokens', tokens);
    if (sessionNumber === this.sessionNumber) this.tokens = tokens;
  }

  /** Forgets the tokens and returns them, for revocation. */
  async removeTokens(): Promise<Tokens | null> {
    this.sessionNumber += 1;
    this.pendingRefresh = null;
    const tokens = await this.loadTokens();
    this.tokens = null;
    await removeSecret(this.storage, 'tokens');
    return tokens;
  }

  async getAccessToken(): Promise<string> {
    const tokens = await this.requireTokens();
    const isExpiring = tokens.expiresAtMs - EXPIRY_MARGIN_MS <= Date.now();
    return isExpiring ? this.replaceAccessToken(tokens.accessToken) : tokens.accessToken;
  }

  async replaceAccessToken(rejectedAccessToken: string): Promise<string> {
    const tokens = await this.requireTokens();
    if (tokens.accessToken !== rejectedAccessToken) return tokens.accessToken;
    this.pendingRefresh ??= this.refreshTokens(tokens.refreshToken).finally(() => {
      this.pendingRefresh = null;
    });
    return this.pendingRefresh;
  }

  private async requireTokens(): Promise<Tokens> {
    const tokens = await this.loadTokens();
    if (tokens) return tokens;
    this.onSessionRejected();
    throw new Error('The token storage holds no tokens');
  }

  private async refreshTokens(refreshToken: string): Promise<string> {
    const { sessionNumber } = this;
    const isSameSession = () => sessionNumber === this.sessionNumber;
    try {
      const tokens = await exchangeRefreshToken(this.publicClient, refreshToken);
      if (!isSameSession()) throw new Error(`Session ${sessionNumber} ended during the refresh`);
      await this.saveTokens(tokens);
      return tokens.accessToken;
    } catch (error) {
      if (isInvalidGrantError(error) && isSameSession()) this.onSessionRejected();
      throw error;
    }
  }
}
