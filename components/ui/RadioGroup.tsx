import type { ReactElement, ReactNode } from 'react';
import { Pressable, View, type StyleProp, type ViewStyle } from 'react-native';

interface Option<Value> {
  value: Value;
  title: string;
  description: string;
}

export interface ChoiceProps<Value> {
  label: string;
  options: readonly Option<Value>[];
  selectedValue: Value;
  onSelect(value: Value): void;
}

interface RadioGroupProps<Value> extends ChoiceProps<Value> {
  style: StyleProp<ViewStyle>;
  getOptionStyle(state: { selected: boolean; pressed: boolean }): StyleProp<ViewStyle>;
  renderOption(option: Option<Value>, selected: boolean): ReactNode;
}

/** The selection and the accessibility roles of a single choice. The caller supplies its look. */
export function RadioGroup<Value>({
  label,
  options,
  selectedValue,
  onSelect,
  style,
  getOptionStyle,
  renderOption,
}: RadioGroupProps<Value>): ReactElement {
  return (
    <View role="radiogroup" aria-label={label} style={style}>
      {options.map((option) => {
        const selected = option.value === selectedValue;
        return (
          <Pressable
            key={option.title}
            role="radio"
            aria-checked={selected}
            onPress={() => onSelect(option.value)}
            style={({ pressed }) => getOptionStyle({ selected, pressed })}
          >
            {renderOption(option, selected)}
          </Pressable>
        );
      })}
    </View>
  );
}
