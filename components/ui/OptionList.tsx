import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon } from './Icon';
import { RadioGroup, type ChoiceProps } from './RadioGroup';
import { selectStyles } from './selectStyles';
import { Text } from './Text';
import { applyOpacity, colors, radius, spacing, translucentColors } from './theme';

/** The option cards of a sheet. */
export function OptionList<Value>(props: ChoiceProps<Value>): ReactElement {
  return (
    <RadioGroup
      {...props}
      style={styles.list}
      getOptionStyle={(state) => selectStyles(styles, 'option', state)}
      renderOption={({ title, description }, selected) => (
        <>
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
        </>
      )}
    />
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
