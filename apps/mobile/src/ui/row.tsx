import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type Glyph } from './icon';
import { Text } from './text';
import { space, useTheme } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface RowProps extends Omit<TouchableProps, 'children'> {
  title: string;
  detail?: string;
  icon?: Glyph;
  /** Replaces the chevron. */
  trailing?: ReactNode;
}

/** One line of a menu or a list, with a hairline beneath. */
export function Row({ title, detail, icon, trailing, style, ...props }: RowProps): ReactElement {
  const { hairline } = useTheme();
  return (
    <Touchable
      {...props}
      style={[
        {
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.md,
          minHeight: 56,
          paddingVertical: space.md,
        },
        { borderBottomWidth: 1, borderBottomColor: hairline },
        style,
      ]}
    >
      {icon && <Icon glyph={icon} colour="moss" />}
      <View style={{ flex: 1 }}>
        <Text preset="strong">{title}</Text>
        {detail ? <Text preset="caption">{detail}</Text> : null}
      </View>
      {trailing === undefined ? <Icon glyph={ChevronRight} colour="muted" size={20} /> : trailing}
    </Touchable>
  );
}
