import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Text } from '@/components/ui/Text';
import { colors, radius, spacing, verdictColors } from '@/components/ui/theme';
import { useIsTextLarge } from '@/components/ui/useIsTextLarge';
import { SCORED_VERDICTS } from '@/lib/detection/verdict';
import { getScalePosition, SCALE_LABELS } from '@/lib/presentation/verdictText';
import type { ScanRecord } from '@/lib/scan/scanRecord';

const MARKER_SIZE = 18;
const LABEL_PROPS = { variant: 'footnote', color: colors.mutedText } as const;

/** The five verdict bands with a marker. It repeats the verdict, so screen readers skip it. */
export function VerdictScale({ record }: { record: ScanRecord }): ReactElement | null {
  const isTextLarge = useIsTextLarge();
  const [organicLabel, unclearLabel, aiLabel] = SCALE_LABELS;
  const position = getScalePosition(record);
  if (position === null) return null;
  return (
    <View aria-hidden style={styles.scale}>
      <View style={styles.bands}>
        {SCORED_VERDICTS.map((verdict) => (
          <View
            key={verdict}
            style={[
              styles.band,
              { backgroundColor: verdictColors[verdict] },
              verdict !== record.verdict && styles.inactiveBand,
            ]}
          />
        ))}
        <View style={[styles.marker, { left: `${position * 100}%` }]} />
      </View>
      <View style={styles.labels}>
        <Text {...LABEL_PROPS} style={styles.endLabel}>
          {organicLabel}
        </Text>
        {!isTextLarge && <Text {...LABEL_PROPS}>{unclearLabel}</Text>}
        <Text {...LABEL_PROPS} style={[styles.endLabel, styles.rightLabel]}>
          {aiLabel}
        </Text>
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  scale: { gap: spacing.xs, marginTop: 2 },
  bands: { flexDirection: 'row', alignItems: 'center', gap: 3, height: MARKER_SIZE },
  band: { flex: 1, height: 8, borderRadius: radius.pill },
  inactiveBand: { opacity: 0.26 },
  marker: {
    position: 'absolute',
    width: MARKER_SIZE,
    height: MARKER_SIZE,
    marginLeft: -MARKER_SIZE / 2,
    borderWidth: 3,
    borderColor: colors.card,
    borderRadius: radius.pill,
    backgroundColor: colors.text,
  },
  labels: { flexDirection: 'row' },
  endLabel: { flex: 1 },
  rightLabel: { textAlign: 'right' },
});
