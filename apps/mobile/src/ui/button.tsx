import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { space, TOUCH_TARGET, useTheme, type Colour } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  kind?: 'filled' | 'outlined' | 'plain';
  destructive?: boolean;
  icon?: Glyph;
  /** Shows a spinner and ignores presses, for work that waits on the network. */
  busy?: boolean;
}

export function Button(props: ButtonProps): ReactElement {
  const { label, kind = 'filled', destructive, icon, busy, style, disabled, ...rest } = props;
  const theme = useTheme();
  const accent: Colour = destructive ? 'clay' : 'moss';
  const colour = kind === 'filled' ? 'paper' : accent;
  return (
    <Touchable
      {...rest}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingVertical: space.sm },
        kind === 'plain'
          ? { paddingHorizontal: space.md }
          : { minHeight: 52, borderRadius: 26, paddingHorizontal: space.gutter },
        kind === 'filled' && { backgroundColor: theme[accent] },
        kind === 'outlined' && { borderWidth: 1, borderColor: theme.outline },
        style,
      ]}
    >
      {busy ? (
        <ActivityIndicator color={theme[colour]} aria-hidden />
      ) : (
        icon && <Icon glyph={icon} colour={colour} size={20} />
      )}
      <Text preset="strong" colour={colour} centred>
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  icon: Glyph;
  colour?: Colour;
}

export function IconButton({ label, icon, colour, style, ...props }: IconButtonProps): ReactElement {
  return (
    <Touchable
      {...props}
      aria-label={label}
      style={[{ alignItems: 'center', borderRadius: TOUCH_TARGET / 2 }, style]}
    >
      <Icon glyph={icon} colour={colour} size={24} />
    </Touchable>
  );
}
