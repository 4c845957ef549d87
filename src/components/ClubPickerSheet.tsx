import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { Session } from '@/api/schema';

import { Avatar } from './ui/Avatar';
import { OptionSheet } from './ui/OptionSheet';

interface ClubPickerSheetProps {
  isOpen: boolean;
  onClose: () => void;
  sessions: Session[];
  selected?: string;
  onSelect: (clubId: string) => void;
  subtitle?: string;
  footer?: ReactNode;
}

export function ClubPickerSheet({ sessions, ...sheetProps }: ClubPickerSheetProps): ReactElement {
  const { t } = useTranslation();
  const options = sessions.map(({ club, user }) => ({
    value: club.id,
    label: club.name,
    caption: `${t(`common.roles.${user.role}`)} · ${club.code}`,
    leading: <Avatar name={club.name} hue="accent" size={40} />,
  }));
  return <OptionSheet {...sheetProps} title={t('auth.clubPicker.title')} options={options} />;
}
