import type { ReactElement } from 'react';
import { TextField } from '../ui/text-field';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange(words: string): void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <TextField
      label={label}
      hideLabel
      placeholder={label}
      value={value}
      onChangeText={onChange}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      clearButtonMode="while-editing"
    />
  );
}
