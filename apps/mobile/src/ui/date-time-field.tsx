import type { ReactElement } from 'react';
import { DateTimeInput, type DateTimeInputProps } from '../platform/date-time-input';
import { Inline } from './stack';
import { Text, useTypeStyle } from './text';
import { space, useTheme } from './theme';

/** The platform's own picker, with a label. */
export function DateTimeField(props: Omit<DateTimeInputProps, 'dark' | 'style'>): ReactElement {
  const theme = useTheme();
  const frame = {
    padding: space.md,
    borderRadius: space.md,
    borderWidth: 1,
    borderColor: theme.outline,
    backgroundColor: theme.card,
  };
  return (
    <Inline spread wrap>
      <Text aria-hidden>{props.label}</Text>
      <DateTimeInput {...props} dark={theme.dark} style={{ ...useTypeStyle('body'), ...frame }} />
    </Inline>
  );
}
