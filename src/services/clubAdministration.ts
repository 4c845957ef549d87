import { getApi, readData } from '@/api/client';
import type {
  ActivationCode,
  Club,
  ClubInput,
  InvitationResult,
  Member,
  MemberInput,
  NewMemberInput,
  Season,
  SeasonInput,
  VisibilityInput,
  VisibilityRule,
} from '@/api/schema';

import { syncNow } from './syncedData';

/** These writes need a signal. The pull after one puts its rows in the synced tables. */
async function submitAndPull<Data>(call: Promise<{ data?: Data }>): Promise<Data> {
  const data = await readData(call);
  await syncNow();
  return data;
}

export function createMember(body: NewMemberInput): Promise<Member> {
  return submitAndPull(getApi().POST('/members', { body }));
}

export function updateMember(id: string, body: MemberInput): Promise<Member> {
  return submitAndPull(getApi().PUT('/members/{id}', { params: { path: { id } }, body }));
}

export async function setMemberArchived(id: string, isArchived: boolean): Promise<void> {
  const path = isArchived ? '/members/{id}/archive' : '/members/{id}/restore';
  await submitAndPull(getApi().POST(path, { params: { path: { id } } }));
}

export async function setGuardianLinked(
  guardianId: string,
  athleteId: string,
  isLinked: boolean,
): Promise<void> {
  const path = '/members/{id}/guardians/{guardianId}';
  const options = { params: { path: { id: athleteId, guardianId } } };
  await submitAndPull(isLinked ? getApi().PUT(path, options) : getApi().DELETE(path, options));
}

export function createActivationCode(id: string): Promise<ActivationCode> {
  return readData(getApi().POST('/members/{id}/activation-code', { params: { path: { id } } }));
}

export function sendInvitations(memberIds: string[]): Promise<InvitationResult> {
  return readData(getApi().POST('/invitations', { body: { memberIds } }));
}

export function setVisibility(body: VisibilityInput): Promise<VisibilityRule> {
  return submitAndPull(getApi().PATCH('/visibility', { body }));
}

export function updateClub(body: ClubInput): Promise<Club> {
  return submitAndPull(getApi().PUT('/club', { body }));
}

export function startSeason(body: SeasonInput): Promise<Season> {
  return submitAndPull(getApi().POST('/seasons', { body }));
}

export function updateSeason(id: string, body: SeasonInput): Promise<Season> {
  return submitAndPull(getApi().PUT('/seasons/{id}', { params: { path: { id } }, body }));
}
