import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { KeyboardAwareScrollView, type KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../ui/button';
import { Icon } from '../ui/icon';
import { Inline } from '../ui/stack';
import { Text } from '../ui/text';
import { column, space, useTheme } from '../ui/theme';
import { Touchable } from '../ui/touchable';
import { useGoBack } from './routes';

// Room beneath the caret for a field's counter and the button that follows it.
const KEYBOARD_CLEARANCE = 96;

interface ScreenProps {
  title?: string;
  /** Makes the title a button, as for choosing a chapter. */
  onPressTitle?(): void;
  /** A tab has a large title and no way back; so has a `closable` screen, whose actions close it. A `bare` screen has no header. */
  kind?: 'pushed' | 'tab' | 'closable' | 'bare';
  /** Icon buttons at the header's right. */
  actions?: ReactNode;
  /** Stays in view beneath the content. A form's buttons go in the content, where the keyboard can't cover them. */
  footer?: ReactNode;
  /** False when the child scrolls by itself, as a list does; it then applies `column` to its own content. */
  scroll?: boolean;
  /** When this changes, the content starts again from its top. */
  page?: string | number;
  children?: ReactNode;
}

export function Screen({
  title,
  onPressTitle,
  kind = 'pushed',
  actions,
  footer,
  scroll = true,
  page,
  children,
}: ScreenProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const goBack = useGoBack();
  const scroller = useRef<KeyboardAwareScrollViewRef>(null);
  useEffect(() => {
    if (page !== undefined) scroller.current?.scrollTo({ y: 0, animated: false });
  }, [page]);
  const bottom = kind === 'tab' ? 0 : insets.bottom;
  return (
    <View
      role="main"
      style={{
        flex: 1,
        backgroundColor: theme.paper,
        paddingTop: insets.top,
        paddingLeft: insets.left,
        paddingRight: insets.right,
      }}
    >
      {kind !== 'bare' && title !== undefined && (
        <Inline
          gap="xs"
          style={[column, { minHeight: 60, paddingHorizontal: space.sm, paddingVertical: space.xs }]}
        >
          {kind === 'pushed' && <IconButton label="Back" icon={ChevronLeft} onPress={goBack} />}
          <View
            role="heading"
            aria-level={1}
            accessible={!onPressTitle}
            style={{ flex: 1, paddingLeft: kind === 'pushed' ? 0 : space.md }}
          >
            {onPressTitle ? (
              <Touchable
                onPress={onPressTitle}
                style={{
                  flexDirection: 'row',
                  alignItems: 'center',
                  justifyContent: 'flex-start',
                  gap: space.xs,
                }}
              >
                <Text preset="strong">{title}</Text>
                <Icon glyph={ChevronDown} size={18} />
              </Touchable>
            ) : (
              <Text preset={kind === 'pushed' ? 'strong' : 'title'} role={undefined} aria-level={undefined}>
                {title}
              </Text>
            )}
          </View>
          {actions}
        </Inline>
      )}
      {scroll ? (
        <KeyboardAwareScrollView
          ref={scroller}
          tabIndex={0}
          bottomOffset={KEYBOARD_CLEARANCE}
          keyboardShouldPersistTaps="handled"
          keyboardDismissMode="interactive"
          style={{ flex: 1 }}
          contentContainerStyle={[
            column,
            {
              flexGrow: 1,
              gap: space.gutter,
              paddingTop: space.sm,
              paddingBottom: space.gutter + (footer ? 0 : bottom),
            },
          ]}
        >
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={{ flex: 1, paddingBottom: footer ? 0 : bottom }}>{children}</View>
      )}
      {footer ? (
        <View style={{ borderTopWidth: 1, borderTopColor: theme.hairline, paddingBottom: bottom }}>
          <View style={[column, { gap: space.sm, paddingVertical: space.md }]}>{footer}</View>
        </View>
      ) : null}
    </View>
  );
}
