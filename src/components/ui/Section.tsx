import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { SectionHeader, type SectionHeaderProps } from './SectionHeader';

export function Section({
  children,
  ...headerProps
}: SectionHeaderProps & { children: ReactNode }): ReactElement {
  return (
    <View>
      <SectionHeader {...headerProps} />
      {children}
    </View>
  );
}
