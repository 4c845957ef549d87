import { useMutation } from '@tanstack/react-query';
import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getErrorMessage } from '@/api/errors';
import { refreshSlots, setSlotClaimed } from '@/api/signups';
import { Avatar } from '@/components/ui/Avatar';
import { Button } from '@/components/ui/Button';
import { Chip } from '@/components/ui/Chip';
import { Icon } from '@/components/ui/Icon';
import { InlineError } from '@/components/ui/InlineError';
import { ListRow } from '@/components/ui/ListRow';
import { Text } from '@/components/ui/Text';
import { useMember } from '@/hooks/useMembers';
import { useViewer } from '@/hooks/useViewer';
import { getFirstName } from '@/lib/names';
import { playHaptic } from '@/platform/haptics';
import { createStyleHook } from '@/theme/createStyleHook';
import { RADII } from '@/theme/layout';

import type { SheetSlot } from './useSignupSlots';

export function SignupSlotRow({
  slot,
  isReadOnly,
}: {
  slot: SheetSlot;
  isReadOnly: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { user, children, isStaff } = useViewer();
  const holderId = slot.userId;
  const holder = useMember(holderId);
  const claimants = [user, ...children.filter((child) => !child.isArchived)];
  const [isChoosing, setIsChoosing] = useState(false);
  const { mutate, isPending, error } = useMutation({
    mutationFn: setSlotClaimed,
    onSuccess: () => playHaptic('success'),
    onError() {
      playHaptic('error');
      void refreshSlots();
    },
  });

  function setClaimed(userId: string, isClaimed: boolean): void {
    setIsChoosing(false);
    mutate({ slotId: slot.id, userId, isClaimed });
  }

  function renderSubtitle(): ReactNode {
    if (!holderId) return t(slot.isUnsent ? 'schedule.signup.unsent' : 'schedule.signup.open');
    if (holderId !== user.id) return holder?.name;
    return (
      <>
        {`${user.name} · `}
        <Text variant="badge" color="accent">
          {t('schedule.signup.you')}
        </Text>
      </>
    );
  }

  function renderButton(label: string, onPress: () => void, hue?: 'accent'): ReactElement {
    return (
      <Button
        label={label}
        aria-label={`${label}: ${slot.label}`}
        hue={hue}
        isSubmitting={isPending}
        onPress={onPress}
        style={styles.button}
      />
    );
  }

  function renderAction(): ReactNode {
    if (!holderId) {
      if (isReadOnly || slot.isUnsent) return null;
      if (isChoosing) return renderButton(t('common.cancel'), () => setIsChoosing(false));
      const startClaim = (): void =>
        claimants.length > 1 ? setIsChoosing(true) : setClaimed(user.id, true);
      return renderButton(t('schedule.signup.claim'), startClaim, 'accent');
    }
    if (!isReadOnly && (isStaff || [user, ...children].some(({ id }) => id === holderId)))
      return renderButton(t('schedule.signup.release'), () => setClaimed(holderId, false));
    return (
      <View style={styles.taken}>
        <Icon name="check" size={16} color="textSecondary" />
        <Text variant="label" color="textSecondary">
          {t('schedule.signup.taken')}
        </Text>
      </View>
    );
  }

  return (
    <View>
      <ListRow
        title={slot.label}
        subtitle={renderSubtitle()}
        leading={
          <View style={[styles.leading, !holderId && styles.openCircle]}>
            {holderId ? (
              <Avatar name={holder?.name ?? ''} hue={holder?.group} />
            ) : (
              <Icon name="add" size={18} color="accent" />
            )}
          </View>
        }
        trailing={renderAction()}
      />
      {isChoosing && !holderId && !isReadOnly && (
        <View style={[styles.footer, styles.claimants]}>
          <Text variant="label" color="textSecondary">
            {t('schedule.signup.forWhom')}
          </Text>
          {claimants.map(({ id, name, group }) => (
            <Chip
              key={id}
              label={id === user.id ? t('schedule.signup.me') : getFirstName(name)}
              dotHue={group}
              onPress={() => setClaimed(id, true)}
            />
          ))}
        </View>
      )}
      {error && (
        <View style={styles.footer}>
          <InlineError message={getErrorMessage(error)} />
        </View>
      )}
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  leading: {
    width: 36,
    height: 36,
    marginVertical: 6,
    alignItems: 'center',
    justifyContent: 'center',
  },
  openCircle: {
    borderRadius: RADII.pill,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.accent,
  },
  button: { minWidth: 88 },
  taken: { flexDirection: 'row', alignItems: 'center', gap: 4, paddingRight: 8 },
  footer: { paddingHorizontal: 14, paddingBottom: 8 },
  claimants: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 8 },
}));
