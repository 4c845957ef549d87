import type { TokenStore } from '@/platform/types';

export const localStorageTokenStore: TokenStore = {
  getToken: async (clubId) => localStorage.getItem(`token:${clubId}`),
  setToken: async (clubId, token) => localStorage.setItem(`token:${clubId}`, token),
  removeToken: async (clubId) => localStorage.removeItem(`token:${clubId}`),
};
