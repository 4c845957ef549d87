import { sendAnnotationChange } from '@/api/clips';
import { getErrorCode, isRetryableError } from '@/api/errors';
import { fetchCapacity } from '@/api/renders';
import type { Session } from '@/api/schema';
import { computeRetryDelayMs } from '@/lib/backoff';
import type { AnnotationChange } from '@/lib/film/clips';
import { createMutex } from '@/lib/mutex';
import { readAnnotationChanges, writeAnnotationChanges } from '@/repositories/annotationRepository';
import { readUploads } from '@/repositories/uploadRepository';
import { useAnnotationStore } from '@/stores/annotationStore';
import { showErrorToast } from '@/stores/toastStore';

// Shared by all queues, because a token renewal starts a new queue on the same storage key.
const runStorageTask = createMutex();

/** Stores the annotation changes of one session, and sends them in order once their clip is on the server. */
export class AnnotationQueue {
  private readonly session: Session;
  private readonly runSendTask = createMutex();
  private retryTimeoutId: ReturnType<typeof setTimeout> | undefined;
  private isStopped = false;

  constructor(session: Session) {
    this.session = session;
  }

  async restoreChanges(): Promise<void> {
    this.showChanges(await runStorageTask(() => readAnnotationChanges(this.session)));
    this.flushInBackground();
  }

  async addChange(change: AnnotationChange): Promise<void> {
    await this.updateStoredChanges((changes) => [...changes, change]);
    this.flushInBackground();
  }

  /** Rejects if a change stays queued for any other reason than its clip's pending upload. */
  flushChanges(): Promise<void> {
    return this.runSendTask(async () => {
      const { changes } = useAnnotationStore.getState();
      if (changes.length === 0) return;
      // At launch the upload store is still empty, so the stored uploads decide.
      const uploadIds = (await readUploads(this.session)).map((upload) => upload.id);
      for (const change of changes.filter(({ clipId }) => !uploadIds.includes(clipId))) {
        if (this.isStopped) return;
        await sendAnnotationChange(change).catch(reportFinalRefusal);
        await this.updateStoredChanges((stored) =>
          stored.filter(({ clientId }) => clientId !== change.clientId),
        );
      }
    });
  }

  /** Retries with backoff until flushChanges succeeds. */
  flushInBackground(failureCount = 0): void {
    this.flushChanges().catch(() => {
      clearTimeout(this.retryTimeoutId);
      if (this.isStopped) return;
      this.retryTimeoutId = setTimeout(
        () => this.flushInBackground(failureCount + 1),
        computeRetryDelayMs(failureCount + 1, Math.random()),
      );
    });
  }

  stopSending(): void {
    this.showChanges([]);
    this.isStopped = true;
    clearTimeout(this.retryTimeoutId);
  }

  private updateStoredChanges(
    update: (changes: AnnotationChange[]) => AnnotationChange[],
  ): Promise<void> {
    return runStorageTask(async () => {
      const changes = update(await readAnnotationChanges(this.session));
      await writeAnnotationChanges(this.session, changes);
      this.showChanges(changes);
    });
  }

  private showChanges(changes: AnnotationChange[]): void {
    if (!this.isStopped) useAnnotationStore.setState({ changes });
  }
}

/** Resolves if the server can never accept the change that failed with `error`, and rejects otherwise. */
async function reportFinalRefusal(error: unknown): Promise<void> {
  if (isRetryableError(error)) throw error;
  // access_denied means that the clip was deleted, unless the whole Film Room is hidden for now.
  if (getErrorCode(error) === 'access_denied') await fetchCapacity();
  else showErrorToast(error);
}
