import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { IconTile, type IconName } from './Icon';
import { Text } from './Text';
import { colors, spacing } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

interface ExplanationProps {
  icon: IconName;
  color?: string;
  title: string;
  text: string;
}

/** A titled paragraph of a sheet. */
export function Explanation({ icon, color, title, text }: ExplanationProps): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <View accessible style={styles.row}>
      {!isTextLarge && <IconTile name={icon} color={color} />}
      <View style={styles.texts}>
        <Text variant="calloutStrong">{title}</Text>
        <Text variant="callout" color={colors.secondaryText}>
          {text}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  texts: { flex: 1, gap: 2 },
});
