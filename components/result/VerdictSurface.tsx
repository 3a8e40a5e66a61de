import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { GradientFill } from '@/components/ui/GradientFill';
import { applyOpacity, spacing, verdictColors } from '@/components/ui/theme';
import type { Verdict } from '@/lib/detection/verdict';

interface VerdictSurfaceProps extends PropsWithChildren {
  verdict: Verdict;
  /** Spans the card's width above the tinted area. */
  cover?: ReactNode;
}

/** A card that is tinted with the verdict's colour. */
export function VerdictSurface({ verdict, cover, children }: VerdictSurfaceProps): ReactElement {
  const color = verdictColors[verdict];
  return (
    <Card style={[styles.card, { borderColor: applyOpacity(color, 0.28) }]}>
      {cover}
      <View style={styles.body}>
        <GradientFill color={color} opacity={0.14} />
        {children}
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderWidth: 1 },
  body: { gap: spacing.sm, padding: spacing.lg },
});
