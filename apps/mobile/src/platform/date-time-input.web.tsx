import { useState, type CSSProperties, type ReactElement } from 'react';
import type { DateTimeInputProps } from './date-time-input';

export function DateTimeInput({
  label,
  mode,
  value,
  onChange,
  dark,
  style,
}: DateTimeInputProps): ReactElement {
  // Half-typed, the field has no value; it must not snap back to the last one.
  const [typed, setTyped] = useState<string | null>(null);
  return (
    <input
      aria-label={label}
      type={mode}
      value={typed ?? value}
      onChange={({ target }) => {
        setTyped(target.value);
        if (/^(2\d{3}-|\d\d:)/.test(target.value)) onChange(target.value);
      }}
      onBlur={() => setTyped(null)}
      style={{
        ...(style as CSSProperties),
        lineHeight: 'normal',
        borderStyle: 'solid',
        colorScheme: dark ? 'dark' : 'light',
      }}
    />
  );
}
