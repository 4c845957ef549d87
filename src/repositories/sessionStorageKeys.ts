import { STORAGE_FORMAT_VERSION } from './jsonStorage';

export const CACHE_KEY_PREFIX = `${STORAGE_FORMAT_VERSION}:cache:`;

/** A Session and a Viewer both have this shape. */
export interface StorageOwner {
  club: { id: string };
  user: { id: string };
}

/** Returns the key of data that is erased when the session of `owner` ends. */
export function getCacheKey({ club, user }: StorageOwner, name: string): string {
  return `${CACHE_KEY_PREFIX}${club.id}:${user.id}:${name}`;
}

/** Returns the key of unsent work, which is kept for the next sign-in of `owner`. */
export function getDurableKey({ club, user }: StorageOwner, name: string): string {
  return `${STORAGE_FORMAT_VERSION}:durable:${club.id}:${user.id}:${name}`;
}
