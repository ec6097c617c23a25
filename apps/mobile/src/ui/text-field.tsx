import { type ReactElement, type Ref } from 'react';
import { Platform, TextInput, type TextInputProps } from 'react-native';
import { Inline, Stack } from './stack';
import { Text, useTypeStyle } from './text';
import { space, useTheme } from './theme';

export interface TextFieldProps extends Omit<TextInputProps, 'maxLength'> {
  label: string;
  /** For a field whose purpose is plain without it, such as search. Screen readers still hear it. */
  hideLabel?: boolean;
  value: string;
  disabled?: boolean;
  hint?: string;
  error?: string;
  /** Counts the characters when near this. Longer text isn't cut, so that a paste loses nothing. */
  limit?: number;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hideLabel,
  disabled,
  hint,
  error,
  limit,
  style,
  ...input
}: TextFieldProps): ReactElement {
  const theme = useTheme();
  const type = useTypeStyle('body');
  const { length } = input.value;
  const counted = limit !== undefined && length >= limit * 0.8;
  return (
    <Stack gap="xs">
      {!hideLabel && (
        <Text preset="strong" aria-hidden>
          {label}
        </Text>
      )}
      <TextInput
        aria-label={label}
        editable={!disabled}
        aria-disabled={disabled}
        {...(Platform.OS === 'web' && { disabled })}
        aria-invalid={Boolean(error)}
        placeholderTextColor={theme.muted}
        selectionColor={theme.leaf}
        keyboardAppearance={theme.dark ? 'dark' : 'light'}
        {...input}
        style={[
          type,
          { minHeight: 52, paddingHorizontal: space.lg, paddingVertical: space.md, borderRadius: space.md },
          {
            backgroundColor: disabled ? theme.paper : theme.card,
            borderWidth: 1,
            borderColor: error ? theme.clay : theme.outline,
          },
          input.multiline && { minHeight: 132, maxHeight: 280, textAlignVertical: 'top' },
          style,
        ]}
      />
      {Boolean(error ?? hint ?? counted) && (
        <Inline spread style={{ alignItems: 'flex-start' }}>
          <Text
            key={error}
            preset="caption"
            colour={error ? 'clay' : 'muted'}
            role={error ? 'alert' : undefined}
          >
            {error ?? hint}
          </Text>
          {counted && (
            <Text preset="caption" colour={length > limit ? 'clay' : 'muted'} style={{ flexShrink: 0 }}>
              {`${length.toLocaleString('en-US')} / ${limit.toLocaleString('en-US')}`}
            </Text>
          )}
        </Inline>
      )}
    </Stack>
  );
}
