import X from 'lucide-react-native/icons/x';
import type { ReactElement, ReactNode } from 'react';
import { Modal, ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button, IconButton } from './button';
import { Inline } from './stack';
import { Text } from './text';
import { RADIUS, space, useTheme } from './theme';

const WIDTH = 520;

interface SheetProps {
  title: string;
  onClose(): void;
  children: ReactNode;
}

/** A dialog, shown while it is rendered: at the foot of a phone, in the middle of a wide screen. */
export function Sheet({ title, onClose, children }: SheetProps): ReactElement {
  const theme = useTheme();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width > WIDTH;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      onRequestClose={onClose}
      aria-label={title}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={{ flex: 1, justifyContent: wide ? 'center' : 'flex-end', paddingTop: insets.top + space.xl }}
      >
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
          style={[StyleSheet.absoluteFill, { backgroundColor: theme.scrim }]}
        />
        <View
          style={[
            {
              width: '100%',
              maxWidth: WIDTH,
              alignSelf: 'center',
              flexShrink: 1,
              backgroundColor: theme.paper,
            },
            wide ? { borderRadius: RADIUS } : { borderTopLeftRadius: RADIUS, borderTopRightRadius: RADIUS },
          ]}
        >
          <Inline spread style={{ paddingLeft: space.gutter, paddingRight: space.sm, paddingTop: space.md }}>
            <Text preset="heading">{title}</Text>
            <IconButton label="Close" icon={X} colour="muted" onPress={onClose} />
          </Inline>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={{
              gap: space.md,
              padding: space.gutter,
              paddingTop: space.xs,
              paddingBottom: space.gutter + insets.bottom,
            }}
          >
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

interface ConfirmProps extends Omit<SheetProps, 'children'> {
  message: string;
  action: string;
  onConfirm(): void;
}

/** Asks before something that can't be undone. */
export function Confirm({ message, action, onConfirm, ...sheet }: ConfirmProps): ReactElement {
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      <Button label={action} destructive onPress={onConfirm} />
      <Button label="Cancel" kind="outlined" onPress={sheet.onClose} />
    </Sheet>
  );
}
