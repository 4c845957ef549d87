import { Children, cloneElement, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

/** Gives its buttons one height and shares the row's width among them. */
export function ButtonRow({ children }: { children: ReactNode }): ReactElement {
  const buttons = Children.toArray(children).filter((child) => isValidElement<ViewProps>(child));
  return (
    <View style={styles.row}>
      {buttons.map((button) =>
        cloneElement(button, { style: [styles.button, button.props.style] }),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  button: { flexGrow: 1, flexShrink: 1 },
});
