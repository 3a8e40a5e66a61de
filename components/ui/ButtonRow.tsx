import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button, type ButtonProps } from './Button';
import { spacing } from './theme';

/** Lays out buttons side by side, at equal widths and heights. */
export function ButtonRow({ buttons }: { buttons: ButtonProps[] }): ReactElement {
  return (
    <View style={styles.row}>
      {buttons.map((button) => (
        <Button key={button.label} {...button} fillsRow />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
});
