import { test } from '@playwright/test';

import { createApiClient, readData } from '@/api/client';
import type { Role } from '@/api/schema';

import { API_URL } from './environment';

export interface TestClub {
  clubCode: string;
  password: string;
  emails: Record<Role, string>;
}

/** `options` holds further fields of the server's seed.Options. */
export async function createClub(
  dataset: 'empty' | 'demo' | 'large' = 'demo',
  options: object = {},
): Promise<TestClub> {
  // Tests get the same club in every run. Benchmarks get a fresh seed from the server.
  const randomSeed = test.info().project.name === 'bench' ? undefined : 1;
  const response = await fetch(`${API_URL}/dev/clubs`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ dataset, randomSeed, ...options }),
  });
  if (!response.ok) throw new Error(`POST /dev/clubs answered ${await response.text()}`);
  return response.json();
}

/** Opens a session over HTTP and returns it with a typed client. */
export async function openApiSession(club: TestClub, role: Role, email = club.emails[role]) {
  const body = { clubCode: club.clubCode, email, password: club.password };
  const { sessions } = await readData(
    createApiClient({ baseUrl: API_URL }).POST('/auth/login', { body }),
  );
  const session = sessions[0]!;
  const api = createApiClient({
    baseUrl: API_URL,
    credentials: { token: session.token, onUnauthorized: () => undefined },
  });
  return { ...session, api };
}

export async function expireSessions(club: TestClub, role: Role): Promise<void> {
  const query = new URLSearchParams({ email: club.emails[role] });
  const path = `/dev/clubs/${club.clubCode}/session-expiry`;
  const response = await fetch(`${API_URL}${path}?${query}`, { method: 'POST' });
  if (!response.ok) throw new Error(`POST ${path} answered ${await response.text()}`);
}

export async function listMail(recipient: string) {
  const response = await fetch(`${API_URL}/dev/mail`);
  const { items } = (await response.json()) as {
    items: { to: string; subject: string; text: string }[];
  };
  return items.filter((message) => message.to === recipient);
}
