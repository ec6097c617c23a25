import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { Platform, Pressable, Text, type TextStyle } from 'react-native';

export interface DateTimeInputProps {
  label: string;
  mode: 'date' | 'time';
  /** `YYYY-MM-DD`, or `HH:mm`. */
  value: string;
  onChange(value: string): void;
  dark: boolean;
  style: TextStyle;
}

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  dark,
  style,
}: DateTimeInputProps): ReactElement {
  // The picker works in the device's zone, where these two have no change of clocks.
  const shown = new Date(mode === 'date' ? `${value}T12:00:00` : `2001-01-15T${value}:00`);
  const onValueChange = (_: unknown, picked: Date): void => {
    const wall = new Date(picked.getTime() - picked.getTimezoneOffset() * 60_000).toISOString();
    onChange(mode === 'date' ? wall.slice(0, 10) : wall.slice(11, 16));
  };
  if (Platform.OS === 'ios') {
    return (
      <DateTimePicker
        accessibilityLabel={label}
        mode={mode}
        value={shown}
        onValueChange={onValueChange}
        themeVariant={dark ? 'dark' : 'light'}
      />
    );
  }
  return (
    <Pressable
      role="button"
      aria-label={`${label}, ${value}`}
      onPress={() => DateTimePickerAndroid.open({ mode, value: shown, onValueChange })}
    >
      <Text style={style}>{value}</Text>
    </Pressable>
  );
}
