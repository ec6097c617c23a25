import { chatMachine } from '@devotional/client';
import { useMachine } from '@xstate/react';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useEffect, type ReactElement } from 'react';
import { ActivityIndicator, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useClient } from '../../shared/data/client';
import { useDraft } from '../../shared/data/draft';
import { useMember } from '../../shared/data/member';
import { useOnline } from '../../shared/data/online';
import { useIsPremium } from '../../shared/data/premium';
import { useRecord } from '../../shared/data/records';
import { useToday } from '../../shared/data/today';
import { useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { column, space } from '../../ui/theme';
import { Composer } from './composer';
import { NeedHelpNow, SignInToAsk } from './reassurances';
import { Starters } from './starters';
import { Question, Thread } from './thread';

export function Conversation({ route: { params } }: ScreenProps<'Conversation'>): ReactElement {
  const router = useRouter();
  const signedIn = useMember().session.status === 'member';
  const online = useOnline();
  const [chat, send] = useMachine(chatMachine, {
    input: { client: useClient(), conversationId: params?.id },
  });
  const { conversationId, question, remaining, provider, failure } = chat.context;
  const draft = useDraft<string>(`chat:${params?.id ?? params?.about ?? 'new'}`);
  const text = draft.value ?? (params?.about && !question ? `What does ${params.about} mean?` : '');

  // Any of these can change how many questions are left.
  const [isPremium, today] = [useIsPremium(), useToday()];
  useEffect(() => send({ type: 'refresh' }), [send, isPremium, today, online, signedIn]);

  // Once the server knows the conversation, its address names it.
  const stored = Boolean(useRecord('conversation', conversationId));
  useEffect(() => {
    if (stored) router.setParams({ id: conversationId, about: undefined });
  }, [router, stored, conversationId]);

  const ask = (): void => {
    send({ type: 'ask', text: text.trim() });
    void draft.clear();
  };
  const withdraw = (): void => {
    draft.change(question?.text ?? text);
    send({ type: 'withdraw' });
  };

  const pending = question && (
    <Stack gap="sm">
      <Question text={question.text} />
      {chat.matches('failed') ? (
        <Notice failure message={`Failed to send. ${failure ?? ''}`.trim()}>
          <Inline wrap>
            <Button label="Retry" disabled={!online} onPress={() => send({ type: 'retry' })} />
            <Button kind="plain" label="Edit" onPress={withdraw} />
          </Inline>
        </Notice>
      ) : (
        <ActivityIndicator aria-label="Waiting for the reply" style={{ alignSelf: 'flex-start' }} />
      )}
    </Stack>
  );

  return (
    <KeyboardAvoidingView behavior="padding" style={{ flex: 1 }}>
      <Screen
        title="Companion"
        scroll={false}
        actions={<NeedHelpNow />}
        footer={
          signedIn ? (
            <Composer
              text={text}
              remaining={remaining}
              editable={online}
              canSend={chat.matches('ready')}
              onChange={draft.change}
              onSend={ask}
            />
          ) : (
            <SignInToAsk />
          )
        }
      >
        {signedIn && (!online || chat.matches('unreachable')) && (
          <View style={[column, { paddingBottom: space.sm }]}>
            <Notice
              icon={WifiOff}
              message={
                online ? (failure ?? '') : "You're offline. You can read here, and ask when you're back."
              }
            >
              {online && (
                <Button kind="outlined" label="Try again" onPress={() => send({ type: 'refresh' })} />
              )}
            </Notice>
          </View>
        )}
        <Thread
          conversationId={conversationId}
          empty={<Starters onChoose={draft.change} />}
          pending={pending}
        />
        {chat.matches('consenting') && (
          <Sheet title="Before you ask" onClose={withdraw}>
            <Text>
              {`Answers here come from an AI model run by ${provider ?? ''}. It will receive your question, this conversation's recent messages and your reading level. It never receives your name, prayers or notes.`}
            </Text>
            <Button label="Agree and send" onPress={() => send({ type: 'consent' })} />
            <Button kind="outlined" label="Not now" onPress={withdraw} />
          </Sheet>
        )}
      </Screen>
    </KeyboardAvoidingView>
  );
}
