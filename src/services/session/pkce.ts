import {
  CryptoDigestAlgorithm,
  CryptoEncoding,
  digestStringAsync,
  getRandomBytes,
} from 'expo-crypto';

const RANDOM_BYTE_COUNT = 32;

export function generateRandomHex(): string {
  const bytes = Array.from(getRandomBytes(RANDOM_BYTE_COUNT));
  return bytes.map((byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** Returns the S256 challenge of RFC 7636: the unpadded base64url SHA-256 of `codeVerifier`. */
export async function computeCodeChallenge(codeVerifier: string): Promise<string> {
  const digest = await digestStringAsync(CryptoDigestAlgorithm.SHA256, codeVerifier, {
    encoding: CryptoEncoding.BASE64,
  });
  return digest.replaceAll('+', '-').replaceAll('/', '_').replaceAll('=', '');
}
