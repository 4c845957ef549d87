import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Role } from '@/api/schema';
import { Chip } from '@/components/ui/Chip';
import { Text } from '@/components/ui/Text';
import { useViewer } from '@/hooks/useViewer';
import { listImportableRoles } from '@/lib/rosterImport';

interface RoleChipsProps {
  label: string;
  selected: Role | '';
  onSelect: (role: Role) => void;
}

export function RoleChips({ label, selected, onSelect }: RoleChipsProps): ReactElement {
  const { t } = useTranslation();
  const roles = listImportableRoles(useViewer().isAdmin);
  return (
    <View role="group" aria-label={label}>
      <Text variant="label" color="textSecondary">
        {label}
      </Text>
      <View style={styles.chips}>
        {roles.map((role) => (
          <Chip
            key={role}
            label={t(`common.roles.${role}`)}
            isSelected={role === selected}
            onPress={() => onSelect(role)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
});
