import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from './Card';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, radius, spacing, translucentColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

export function SegmentedControl<Value>(props: ChoiceProps<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card>
      <RadioGroup
        {...props}
        style={selectStyles(styles, 'control', { stacked: isTextLarge })}
        getOptionStyle={({ pressed, selected }) =>
          selectStyles(styles, 'segment', { fillsRow: !isTextLarge, pressed, selected })
        }
        renderOption={({ title, description }, selected) => (
          <>
            <Text variant="calloutStrong" color={selected ? colors.text : colors.mutedText}>
              {title}
            </Text>
            <Text variant="footnote" color={selected ? colors.secondaryText : colors.mutedText}>
              {description}
            </Text>
          </>
        )}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  control: { flexDirection: 'row', flexWrap: 'wrap', padding: spacing.xs },
  stacked: { flexDirection: 'column', flexWrap: 'nowrap' },
  segment: {
    alignItems: 'center',
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
    borderRadius: radius.banner,
  },
  fillsRow: { flexGrow: 1 },
  pressed: { backgroundColor: translucentColors.pressed },
  selected: { backgroundColor: colors.border },
});
