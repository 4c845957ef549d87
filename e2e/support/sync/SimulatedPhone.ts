import { createApiClient } from '@/api/client';
import type { AttendanceStatus, Mark, Session } from '@/api/schema';
import { createSyncApi } from '@/api/sync';
import { createUnscheduledPractice } from '@/lib/events';
import { buildAttendance, buildMark } from '@test/builders';
import { EngineHost } from '@test/EngineHost';

import { API_URL } from '../environment';

/** A date on which no seeded club has a practice. */
const PRACTICE_TIME_MS = Date.parse('2040-05-12T18:00:00Z');

/** Stands between the engine and the server. `sendRequest` may be called any number of times. */
export type Interceptor = (
  sendRequest: () => Promise<Response>,
  request: Request,
) => Promise<Response>;

export const forwardRequest: Interceptor = (sendRequest) => sendRequest();
export const dropRequest: Interceptor = () =>
  Promise.reject(new TypeError('The request was dropped'));
export const dropResponse: Interceptor = async (sendRequest) => {
  await (await sendRequest()).arrayBuffer();
  throw new TypeError('The response was dropped');
};

/** The app's sync engine and API client, in Node, against the real server. */
export class SimulatedPhone extends EngineHost {
  interceptor = forwardRequest;

  constructor(public session: Session) {
    super(session, () =>
      createSyncApi(
        createApiClient({
          baseUrl: API_URL,
          credentials: { token: this.session.token },
          sendRequest: (input, init) => {
            const request = input as Request;
            const intercept = this.storage.hasCrashed ? dropRequest : this.interceptor;
            return intercept(() => fetch(request.clone(), init), request);
          },
        }),
      ),
    );
  }

  /** Returns a phone that has finished its first pull. */
  static async signIn(session: Session) {
    return (await new SimulatedPhone(session).launchEngine()).syncOrThrow();
  }

  /** Sorted, so that an index names the same athlete on every phone. */
  listAthleteIds() {
    return this.getRows('members')
      .filter((member) => member.role === 'athlete')
      .map((member) => member.id)
      .sort();
  }

  /** Starts the unscheduled practice of a fixed date, unless the phone has it. Returns its id. */
  async startPractice(dayOffset = 0) {
    const practice = createUnscheduledPractice(
      this.session.club,
      PRACTICE_TIME_MS + dayOffset * 86_400_000,
    );
    if (!this.getRows('events').some(({ id }) => id === practice.id))
      await this.engine.saveRows('events', [practice]);
    return practice.id;
  }

  recordStatus(
    eventId: string,
    athleteIndex: number,
    status: AttendanceStatus,
    isBulkFill = false,
  ) {
    const athleteId = this.listAthleteIds()[athleteIndex];
    return this.engine.saveRows('attendance', [
      buildAttendance({ eventId, athleteId, status, isBulkFill }),
    ]);
  }

  /** Returns the statuses of `eventId` in the order of listAthleteIds. */
  listStatuses(eventId: string) {
    return this.getRows('attendance')
      .filter((row) => row.eventId === eventId)
      .sort((a, b) => (a.athleteId < b.athleteId ? -1 : 1))
      .map((row) => row.status);
  }

  /** Returns valid marks, spread over every athlete and the timed disciplines. */
  buildMarks(eventId: string, markCount: number): Mark[] {
    const athleteIds = this.listAthleteIds();
    const disciplines = this.getRows('disciplines')
      .filter(({ unit }) => unit === 'seconds')
      .slice(0, 12);
    return Array.from({ length: markCount }, (_, index) =>
      buildMark({
        eventId,
        athleteId: athleteIds[index % athleteIds.length],
        disciplineId: disciplines[Math.floor(index / athleteIds.length) % disciplines.length]!.id,
        value: (1100 + (index % 400)) / 100,
      }),
    );
  }
}
