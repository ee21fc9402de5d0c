import { type AxiosInstance, isAxiosError } from 'axios';

import type { OAuthErrorResponse, TokenResponse } from './generated/api';

const CLIENT_ID = 'counterdesk-app';

export type Tokens = { accessToken: string; refreshToken: string; expiresAtMs: number };
export type AuthorizationRequest = { state: string; codeVerifier: string; redirectUri: string };

function encodeParameters(parameters: Record<string, string>): string {
  return new URLSearchParams({ client_id: CLIENT_ID, ...parameters }).toString();
}

async function requestTokens(client: AxiosInstance, grant: Record<string, string>) {
  const { data } = await client.post<TokenResponse>('/auth/token', encodeParameters(grant));
  return {
    accessToken: data.access_token,
    refreshToken: data.refresh_token,
    expiresAtMs: Date.now() + data.expires_in * 1000,
  } satisfies Tokens;
}

export function buildAuthorizationUrl(
  apiUrl: string,
  request: AuthorizationRequest,
  codeChallenge: string,
): string {
  const query = encodeParameters({
    response_type: 'code',
    redirect_uri: request.redirectUri,
    state: request.state,
    code_challenge: codeChallenge,
    code_challenge_method: 'S256',
  });
  return `${apiUrl}/auth/authorize?${query}`;
}

export function exchangeCode(client: AxiosInstance, code: string, request: AuthorizationRequest) {
  return requestTokens(client, {
    grant_type: 'authorization_code',
    code,
    code_verifier: request.codeVerifier,
    redirect_uri: request.redirectUri,
  });
}

export function exchangeRefreshToken(client: AxiosInstance, refreshToken: string) {
  return requestTokens(client, { grant_type: 'refresh_token', refresh_token: refreshToken });
}

export async function revokeRefreshToken(client: AxiosInstance, refreshToken: string) {
  await client.post('/auth/revoke', encodeParameters({ token: refreshToken }));
}

export function isInvalidGrantError(error: unknown): boolean {
  return (
    isAxiosError<OAuthErrorResponse | null>(error) &&
    error.response?.data?.error === 'invalid_grant'
  );
}
