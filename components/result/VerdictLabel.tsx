import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from '@/components/ui/Icon';
import { Text } from '@/components/ui/Text';
import { spacing, verdictColors } from '@/components/ui/theme';
import type { Verdict } from '@/lib/detection/verdict';
import { VERDICT_LABELS } from '@/lib/presentation/verdictText';

import { VERDICT_ICONS } from './verdictIcons';

export function VerdictLabel({ verdict }: { verdict: Verdict }): ReactElement {
  return (
    <View style={styles.row}>
      <Icon name={VERDICT_ICONS[verdict]} color={verdictColors[verdict]} size={26} />
      <Text variant="verdict" color={verdictColors[verdict]}>
        {VERDICT_LABELS[verdict]}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    flexShrink: 1,
    alignItems: 'center',
    columnGap: spacing.sm,
  },
});
