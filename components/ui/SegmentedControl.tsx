import type { ReactElement } from 'react';
import { Pressable, StyleSheet } from 'react-native';

import { Card } from './Card';
import type { ChoiceProps } from './OptionList';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { colors, radius, spacing, translucentColors } from './theme';
import { useIsTextLarge } from './useIsTextLarge';

export function SegmentedControl<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  const isTextLarge = useIsTextLarge();
  return (
    <Card
      role="radiogroup"
      aria-label={label}
      style={selectStyles(styles, 'control', { stacked: isTextLarge })}
    >
      {options.map(({ value, title, description }) => {
        const selected = value === selectedValue;
        return (
          <Pressable
            key={title}
            role="radio"
            aria-checked={selected}
            onPress={() => onSelect(value)}
            style={({ pressed }) =>
              selectStyles(styles, 'segment', { fillsRow: !isTextLarge, pressed, selected })
            }
          >
            <Text variant="calloutStrong" color={selected ? colors.text : colors.mutedText}>
              {title}
            </Text>
            <Text variant="footnote" color={selected ? colors.secondaryText : colors.mutedText}>
              {description}
            </Text>
          </Pressable>
        );
      })}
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
