import { randomUUID } from 'node:crypto';

import type {
  Attendance,
  Club,
  Discipline,
  Event,
  Mark,
  Member,
  PracticeNote,
  Session,
  StopwatchSession,
} from '@/api/schema';

const TIMESTAMP = '2026-05-12T21:30:00.000Z';

export function buildClub(overrides: Partial<Club> = {}): Club {
  return {
    id: randomUUID(),
    name: 'Riverside Track Club',
    code: 'RIVERSIDE',
    timeZone: 'America/Chicago',
    renderSlots: 1,
    ...overrides,
  };
}

export function buildMember(overrides: Partial<Member> = {}): Member {
  return {
    id: randomUUID(),
    role: 'athlete',
    name: 'Maya Okafor',
    locale: 'en',
    isActivated: true,
    isArchived: false,
    ...overrides,
  };
}

export function buildSession(overrides: Partial<Session> = {}): Session {
  return {
    token: randomUUID(),
    user: buildMember({ role: 'coach', name: 'Dana Reyes' }),
    club: buildClub(),
    ...overrides,
  };
}

export function buildDiscipline(overrides: Partial<Discipline> = {}): Discipline {
  return {
    id: randomUUID(),
    key: '100m',
    name: '100 m',
    nameEs: '100 m',
    unit: 'seconds',
    lowerIsBetter: true,
    group: 'sprints',
    hasWind: true,
    sortOrder: 1,
    ...overrides,
  };
}

export function buildEvent(overrides: Partial<Event> = {}): Event {
  return {
    id: randomUUID(),
    kind: 'practice',
    title: '',
    startsAt: TIMESTAMP,
    endsAt: overrides.startsAt ?? TIMESTAMP,
    location: '',
    isCancelled: false,
    isHidden: false,
    changedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildAttendance(overrides: Partial<Attendance> = {}): Attendance {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    athleteId: randomUUID(),
    status: 'present',
    isBulkFill: false,
    recordedAt: TIMESTAMP,
    changedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildMark(overrides: Partial<Mark> = {}): Mark {
  return {
    id: randomUUID(),
    athleteId: randomUUID(),
    disciplineId: randomUUID(),
    eventId: randomUUID(),
    value: 12.5,
    isHandTimed: false,
    isImperial: false,
    isPR: false,
    createdAt: TIMESTAMP,
    changedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildNote(overrides: Partial<PracticeNote> = {}): PracticeNote {
  return {
    id: randomUUID(),
    eventId: randomUUID(),
    authorId: randomUUID(),
    body: 'Block starts',
    changedAt: TIMESTAMP,
    ...overrides,
  };
}

export function buildStopwatchSession(overrides: Partial<StopwatchSession> = {}): StopwatchSession {
  return {
    id: randomUUID(),
    coachId: randomUUID(),
    mode: 'reps',
    startedAt: Date.parse(TIMESTAMP),
    laps: [],
    state: 'saved',
    changedAt: TIMESTAMP,
    ...overrides,
  };
}
