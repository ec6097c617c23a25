import { FREE_QUESTIONS_A_DAY, QUESTION_LIMIT, questionSchema } from '@devotional/domain';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useRouter } from '../../shared/routes';
import { Button, IconButton } from '../../ui/button';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space, useTheme } from '../../ui/theme';

interface ComposerProps {
  text: string;
  remaining: number | null;
  /** False offline. */
  editable: boolean;
  /** False while another question is on its way. */
  canSend: boolean;
  onChange(text: string): void;
  onSend(): void;
}

export function Composer({
  text,
  remaining,
  editable,
  canSend,
  onChange,
  onSend,
}: ComposerProps): ReactElement {
  const theme = useTheme();
  const router = useRouter();
  const spent = remaining === 0;
  const sendable = canSend && editable && !spent && questionSchema.safeParse(text).success;
  return (
    <Stack gap="xs">
      <Inline style={{ alignItems: 'flex-start' }}>
        <View style={{ flex: 1 }}>
          <TextField
            label="Your question"
            hideLabel
            placeholder={spent ? `0 of ${FREE_QUESTIONS_A_DAY} left` : 'Ask about the Bible'}
            multiline
            blurOnSubmit
            returnKeyType="send"
            onSubmitEditing={() => sendable && onSend()}
            disabled={!editable || spent}
            value={spent ? '' : text}
            onChangeText={onChange}
            limit={QUESTION_LIMIT}
            style={{ minHeight: 50, maxHeight: 132, borderRadius: 25 }}
          />
        </View>
        <IconButton
          label="Send"
          icon={ArrowUp}
          colour="paper"
          disabled={!sendable}
          onPress={onSend}
          style={{ backgroundColor: theme.moss }}
        />
      </Inline>
      {spent ? (
        <Inline spread wrap style={{ rowGap: 0, marginBottom: -space.sm }}>
          <Text preset="caption">{`0 of ${FREE_QUESTIONS_A_DAY} left. You can ask again tomorrow.`}</Text>
          <Button kind="plain" role="link" label="Upgrade" onPress={() => router.navigate('Paywall')} />
        </Inline>
      ) : (
        remaining !== null && (
          <Text
            preset="caption"
            centred
            aria-live="polite"
          >{`${remaining} of ${FREE_QUESTIONS_A_DAY} questions left today`}</Text>
        )
      )}
    </Stack>
  );
}
