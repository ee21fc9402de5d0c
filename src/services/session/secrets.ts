import type { AuthorizationRequest, Tokens } from '@/api/oauth';
import type { TokenStorage } from '@/services/adapters/tokenStorage';

type Secrets = {
  tokens: Tokens;
  /** Stored because Android can end the process while the browser is in front. */
  authorizationRequest: AuthorizationRequest;
  /** Refresh tokens of ended sessions that the server has not revoked yet. */
  pendingRevocations: string[];
  /** The user whose drafts and unsent messages are on this phone. */
  dataOwnerId: string;
};

export async function readSecret<Key extends keyof Secrets>(
  storage: TokenStorage,
  key: Key,
): Promise<Secrets[Key] | null> {
  const json = await storage.getItem(key);
  return json === null ? null : (JSON.parse(json) as Secrets[Key]);
}

export function writeSecret<Key extends keyof Secrets>(
  storage: TokenStorage,
  key: Key,
  value: Secrets[Key],
): Promise<void> {
  return storage.setItem(key, JSON.stringify(value));
}

export function removeSecret(storage: TokenStorage, key: keyof Secrets): Promise<void> {
  return storage.removeItem(key);
}
