import type { ReactElement } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { applyOpacity, colors, radius, spacing, translucentColors } from './theme';

export interface ChoiceProps<Value> {
  label: string;
  options: readonly { value: Value; title: string; description: string }[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

/** The option cards of a sheet. */
export function OptionList<Value>({
  label,
  options,
  selectedValue,
  onSelect,
}: ChoiceProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={styles.list}>
      {options.map(({ value, title, description }) => {
        const selected = value === selectedValue;
        return (
          <Pressable
            key={title}
            role="radio"
            aria-checked={selected}
            onPress={() => onSelect(value)}
            style={({ pressed }) => selectStyles(styles, 'option', { selected, pressed })}
          >
            <View style={styles.texts}>
              <Text variant="button">{title}</Text>
              <Text variant="caption" color={colors.mutedText}>
                {description}
              </Text>
            </View>
            <Icon
              name={selected ? 'checkmark-circle' : 'ellipse-outline'}
              color={selected ? colors.accent : colors.mutedText}
              size={24}
            />
          </Pressable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  list: { gap: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.button,
  },
  selected: { borderColor: colors.accent, backgroundColor: applyOpacity(colors.accent, 0.08) },
  pressed: { backgroundColor: translucentColors.pressed },
  texts: { flex: 1, gap: 1 },
});
