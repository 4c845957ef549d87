import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card, type CardProps } from './Card';
import { Divider } from './Divider';

/** A card with a divider between its rows. A virtualized list uses ListCardCell instead. */
export function ListCard({ children, style, ...props }: CardProps): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card {...props} style={[styles.card, style]}>
      {rows.map((row, index) => (
        <Fragment key={row.key}>
          {index > 0 && <Divider />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({ card: { padding: 0 } });
