import { getErrorCode, isRetryableError } from '@/api/errors';
import { uploadMedia } from '@/api/media';
import type { Session } from '@/api/schema';
import { i18n } from '@/i18n/i18n';
import { computeRetryDelayMs } from '@/lib/backoff';
import {
  computeUploadFraction,
  type PendingUpload,
  selectNextUploads,
  type UploadDraft,
} from '@/lib/uploads';
import {
  createUpload,
  deleteUpload,
  readUploads,
  writeUpload,
} from '@/repositories/uploadRepository';
import { showErrorToast, showToast } from '@/stores/toastStore';
import { findUpload, setUploadActivity, updateUploads, useUploadStore } from '@/stores/uploadStore';

import { createTarget } from './createTarget';

/** Sends the uploads of one session, and mirrors them in the upload store until it is stopped. */
export class UploadQueue {
  readonly session: Session;
  private readonly restoration: Promise<void>;
  private readonly controllersByUploadId = new Map<string, AbortController>();
  private readonly backoffResolvers = new Set<() => void>();
  private isStopped = false;

  constructor(session: Session) {
    this.session = session;
    this.restoration = readUploads(session)
      .then((uploads) => this.applyChange(() => uploads))
      .catch(showErrorToast);
  }

  async addUpload(
    { target, files }: UploadDraft,
    errorCode: string | null = null,
  ): Promise<PendingUpload> {
    await this.restoration;
    const upload = await createUpload(this.session, target, files, errorCode);
    this.applyChange((uploads) => [...uploads, upload]);
    return upload;
  }

  /** Sends every file again, because the server deletes one that stays unattached for a week. */
  async retryUpload(uploadId: string): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload) return;
    const files = upload.files.map((file) => ({ ...file, isUploaded: false }));
    await this.saveChanges(uploadId, { files, errorCode: null });
  }

  async removeUpload(uploadId: string): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload || this.isStopped) return;
    this.controllersByUploadId.get(uploadId)?.abort();
    this.applyChange((uploads) => uploads.filter(({ id }) => id !== uploadId));
    await deleteUpload(this.session, upload);
  }

  skipBackoff(): void {
    this.backoffResolvers.forEach((resolveBackoff) => resolveBackoff());
  }

  stopSending(): void {
    this.isStopped = true;
    this.controllersByUploadId.forEach((controller) => controller.abort());
    this.skipBackoff();
    useUploadStore.setState(useUploadStore.getInitialState());
  }

  private applyChange(update: (uploads: PendingUpload[]) => PendingUpload[]): void {
    if (this.isStopped) return;
    updateUploads(update);
    this.startNextUploads();
  }

  private async saveChanges(uploadId: string, changes: Partial<PendingUpload>): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload || this.isStopped) return;
    const changedUpload = { ...upload, ...changes };
    this.applyChange((uploads) =>
      uploads.map((other) => (other === upload ? changedUpload : other)),
    );
    await writeUpload(this.session, changedUpload);
  }

  private startNextUploads(): void {
    for (const { id } of selectNextUploads(useUploadStore.getState().uploads)) {
      if (this.controllersByUploadId.has(id)) continue;
      const controller = new AbortController();
      this.controllersByUploadId.set(id, controller);
      this.sendWithRetries(id, controller.signal)
        .catch(showErrorToast)
        .finally(() => {
          this.controllersByUploadId.delete(id);
          if (this.isStopped) return;
          setUploadActivity(id, undefined);
          this.startNextUploads();
        });
    }
  }

  private async sendWithRetries(uploadId: string, signal: AbortSignal): Promise<void> {
    for (let attemptCount = 1; !signal.aborted; attemptCount++) {
      try {
        return await this.sendUpload(uploadId, signal);
      } catch (error) {
        if (signal.aborted) return;
        if (!isRetryableError(error)) {
          showToast({ message: i18n.t('media.upload.failed'), isError: true });
          return this.saveChanges(uploadId, { errorCode: getErrorCode(error) });
        }
        setUploadActivity(uploadId, { state: 'retrying' });
        await this.waitForBackoff(computeRetryDelayMs(attemptCount, Math.random()));
      }
    }
  }

  private async sendUpload(uploadId: string, signal: AbortSignal): Promise<void> {
    const upload = findUpload(uploadId);
    if (!upload) return;
    let { files } = upload;
    for (const file of upload.files.filter(({ isUploaded }) => !isUploaded)) {
      const onProgress = (fileFraction: number): void =>
        setUploadActivity(uploadId, {
          state: 'sending',
          fraction: computeUploadFraction(files, file, fileFraction),
        });
      onProgress(0);
      await uploadMedia(this.session.token, file, { signal, onProgress });
      files = files.map((other) => (other === file ? { ...file, isUploaded: true } : other));
      await this.saveChanges(uploadId, { files });
      // After a club switch, createTarget would send the token of another session.
      if (signal.aborted) return;
    }
    setUploadActivity(uploadId, { state: 'sending', fraction: 1 });
    await createTarget(upload);
    await this.removeUpload(uploadId).catch(showErrorToast);
  }

  private waitForBackoff(delayMs: number): Promise<void> {
    return new Promise((resolve) => {
      const resolveBackoff = (): void => {
        clearTimeout(timeoutId);
        this.backoffResolvers.delete(resolveBackoff);
        resolve();
      };
      const timeoutId = setTimeout(resolveBackoff, delayMs);
      this.backoffResolvers.add(resolveBackoff);
    });
  }
}
