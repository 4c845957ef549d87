import { getPlatformServices } from '@/platform/platformServices';

const TOKEN_STORE_KEY = 'signedOut';

/** Returns the tokens of the sessions that have ended on this phone and not yet on the server. */
export async function readSignedOutTokens(): Promise<string[]> {
  const text = await getPlatformServices().tokenStore.getToken(TOKEN_STORE_KEY);
  return text ? (JSON.parse(text) as string[]) : [];
}

export function writeSignedOutTokens(tokens: string[]): Promise<void> {
  const { tokenStore } = getPlatformServices();
  return tokens.length === 0
    ? tokenStore.removeToken(TOKEN_STORE_KEY)
    : tokenStore.setToken(TOKEN_STORE_KEY, JSON.stringify(tokens));
}
