import type {Tokens} from '../../types/api/types.gen';
import type {SecureStorage} from '../types';

interface StoredTokens extends Tokens {
  userId: string;
}

/** Resolves null when the keychain has no tokens for `userId`. */
export async function readTokens(
  secureStorage: SecureStorage,
  userId: string,
): Promise<Tokens | null> {
  const value = await secureStorage.getItem('authTokens');
  const tokens = value === null ? null : (JSON.parse(value) as StoredTokens);
  return tokens?.userId === userId ? tokens : null;
}

export function writeTokens(
  secureStorage: SecureStorage,
  userId: string,
  {accessToken, refreshToken}: Tokens,
): Promise<void> {
  const tokens: StoredTokens = {userId, accessToken, refreshToken};
  return secureStorage.setItem('authTokens', JSON.stringify(tokens));
}
