import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { EyeBubble } from '@/components/overlay/EyeBubble';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/components/ui/theme';
import { BUBBLE_DIAMETER_DP } from '@/lib/overlay/geometry';

export function Introduction(): ReactElement {
  return (
    <View style={styles.introduction}>
      <EyeBubble diameter={BUBBLE_DIAMETER_DP} />
      <Text role="heading" variant="title" style={styles.title}>
        Is it real?{'\n'}Take a second look.
      </Text>
      <Text color={colors.mutedText}>
        Askance checks images and video for signs of AI, right on your phone.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  introduction: { gap: spacing.sm, paddingTop: spacing.xxl, paddingBottom: spacing.sm },
  title: { marginTop: spacing.md },
});
