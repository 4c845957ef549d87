import type { GuardianLink, Member } from '@/api/schema';
import { buildMember } from '@test/builders';

import {
  buildRoster,
  canInviteMember,
  canShowCode,
  filterRoster,
  type RosterFilter,
} from './roster';

function buildLink(guardian: Member, athlete: Member): GuardianLink {
  return { id: guardian.id + athlete.id, guardianId: guardian.id, athleteId: athlete.id };
}

function listMatches(filter: RosterFilter, members: Member[], links: GuardianLink[] = []) {
  return filterRoster(buildRoster(members, links), filter).map(({ member }) => member);
}

test('lists a guardian’s children in the order of the members', () => {
  const [guardian, first, second] = [
    buildMember({ role: 'guardian' }),
    buildMember(),
    buildMember(),
  ];
  const links = [buildLink(guardian, second), buildLink(guardian, first)];
  expect(buildRoster([guardian, first, second], links)[0]?.relatives).toEqual([first, second]);
});

test('lists an archived member only under the archived filter', () => {
  const [active, archived] = [buildMember(), buildMember({ isArchived: true })];
  expect(listMatches('all', [active, archived])).toEqual([active]);
  expect(listMatches('archived', [active, archived])).toEqual([archived]);
});

test('counts an athlete whose only guardian is archived as having none', () => {
  const [athlete, guardian] = [buildMember(), buildMember({ role: 'guardian', isArchived: true })];
  expect(listMatches('noGuardian', [athlete, guardian], [buildLink(guardian, athlete)])).toEqual([
    athlete,
  ]);
});

test('does not expect activation from an athlete without an email', () => {
  expect(listMatches('notActivated', [buildMember({ isActivated: false })])).toEqual([]);
});

test.each([
  ['athlete', { canInvite: true, canShow: true }],
  ['guardian', { canInvite: true, canShow: false }],
  ['admin', { canInvite: false, canShow: false }],
] as const)('limits how a coach activates a member with role %s', (role, expected) => {
  const coach = buildMember({ role: 'coach' });
  const member = buildMember({ role, email: 'nia@example.org', isActivated: false });
  expect({
    canInvite: canInviteMember(coach, member),
    canShow: canShowCode(coach, member),
  }).toEqual(expected);
});
