import { Children, type PropsWithChildren, type ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { colors, radius } from './theme';

export function Card({ style, ...props }: ViewProps): ReactElement {
  return <View style={[styles.card, style]} {...props} />;
}

/** A card with a divider between its children. */
export function RowGroup({ children }: PropsWithChildren): ReactElement {
  return (
    <Card>
      {Children.toArray(children).map((child, index) => (
        <View key={index} style={index > 0 && styles.divider}>
          {child}
        </View>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.card, borderRadius: radius.card, overflow: 'hidden' },
  divider: { borderTopWidth: 1, borderTopColor: colors.raised },
});
