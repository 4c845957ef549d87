import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { saveClipShares } from '@/api/clips';
import { getErrorMessage } from '@/api/errors';
import type { Member } from '@/api/schema';
import { AthleteSheet } from '@/components/AthleteSheet';
import { InlineError } from '@/components/ui/InlineError';
import { PrimaryButton } from '@/components/ui/PrimaryButton';
import { useActiveAthletes, useMembers } from '@/hooks/useMembers';
import type { LibraryClip } from '@/lib/film/clips';
import { showToast } from '@/stores/toastStore';

interface ShareClipSheetProps {
  clip: LibraryClip;
  isOpen: boolean;
  onClose: () => void;
}

/** Chooses the Lockers that hold `clip`. Nothing is shared until the button is pressed. */
export function ShareClipSheet({ clip, isOpen, onClose }: ShareClipSheetProps): ReactElement {
  const { t } = useTranslation();
  const members = useMembers();
  const activeAthletes = useActiveAthletes();
  const [editedIds, setEditedIds] = useState<string[]>();
  const isShared = clip.sharedWith.length > 0;
  const selectedIds =
    editedIds ?? (!isShared && clip.athleteId ? [clip.athleteId] : clip.sharedWith);
  const isRelated = ({ id }: Member): boolean =>
    id === clip.athleteId || clip.sharedWith.includes(id);
  const save = useMutation({
    mutationFn: () => saveClipShares(clip.id, clip.sharedWith, selectedIds),
  });

  function closeSheet(): void {
    setEditedIds(undefined);
    save.reset();
    onClose();
  }

  function reportSave(): void {
    const count = selectedIds.length;
    closeSheet();
    showToast({
      message: count > 0 ? t('film.share.saved', { count }) : t('film.share.notShared'),
    });
  }

  function toggleAthlete(athleteId: string): void {
    setEditedIds(
      selectedIds.includes(athleteId)
        ? selectedIds.filter((id) => id !== athleteId)
        : [...selectedIds, athleteId],
    );
  }

  return (
    <AthleteSheet
      isOpen={isOpen}
      onClose={closeSheet}
      title={t('film.share.title')}
      subtitle={t('film.share.audience')}
      athletes={[
        ...members.filter(isRelated),
        ...activeAthletes.filter((athlete) => !isRelated(athlete)),
      ]}
      selected={selectedIds}
      onSelect={toggleAthlete}
      footer={
        <>
          <InlineError message={save.error ? getErrorMessage(save.error) : undefined} />
          <PrimaryButton
            label={
              isShared || selectedIds.length === 0
                ? t('common.save')
                : t('film.share.submit', { count: selectedIds.length })
            }
            icon="share"
            isDisabled={!isShared && selectedIds.length === 0}
            isSubmitting={save.isPending}
            onPress={() => save.mutate(undefined, { onSuccess: reportSave })}
          />
        </>
      }
    />
  );
}
