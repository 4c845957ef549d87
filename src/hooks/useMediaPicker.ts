import { useState } from 'react';

import { CodedError } from '@/api/errors';
import { findLimitErrorCode, type LocalMedia } from '@/lib/media';
import type { UploadDraft } from '@/lib/uploads';
import type { PickerSource, PickOptions } from '@/platform/mediaTypes';
import { getPlatformServices } from '@/platform/platformServices';
import { pickDraftMedia } from '@/services/uploads/uploads';
import { showErrorToast } from '@/stores/toastStore';

export interface MediaPickerState {
  /** Resolves to the files chosen for `draft` that are within the limits. It reports its own failures. */
  pickMedia: (draft: UploadDraft, options: PickOptions) => Promise<LocalMedia[]>;
  /** True until the system has copied the chosen files, which takes seconds for a long video. */
  isPicking: boolean;
  /** The source whose permission was refused. PermissionDeniedSheet shows it. */
  deniedSource: PickerSource | null;
  clearDeniedSource: () => void;
}

export function useMediaPicker(): MediaPickerState {
  const [deniedSource, setDeniedSource] = useState<PickerSource | null>(null);
  const [isPicking, setIsPicking] = useState(false);

  async function pickAllowedMedia(draft: UploadDraft, options: PickOptions): Promise<LocalMedia[]> {
    const { mediaPicker } = getPlatformServices();
    if (!(await mediaPicker.requestPermission(options.source))) {
      setDeniedSource(options.source);
      return [];
    }
    // Some Android pickers ignore the selection limit.
    return (await pickDraftMedia(draft, options)).filter((file, index) => {
      const code = index < (options.maxCount ?? 1) ? findLimitErrorCode(file) : 'too_many_files';
      if (code) showErrorToast(new CodedError(code, `Picked file ${index} exceeds a limit`));
      return code === null;
    });
  }

  function pickMedia(draft: UploadDraft, options: PickOptions): Promise<LocalMedia[]> {
    setIsPicking(true);
    return pickAllowedMedia(draft, options)
      .catch((cause: unknown) => {
        showErrorToast(
          new CodedError('picker_failed', `The ${options.source} picker failed`, { cause }),
        );
        return [];
      })
      .finally(() => setIsPicking(false));
  }

  return { pickMedia, isPicking, deniedSource, clearDeniedSource: () => setDeniedSource(null) };
}
