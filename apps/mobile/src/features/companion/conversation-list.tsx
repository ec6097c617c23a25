import type { RecordOf } from '@devotional/domain';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Plus from 'lucide-react-native/icons/plus';
import Trash from 'lucide-react-native/icons/trash';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { useDateOf } from '../../shared/data/today';
import { RecordList } from '../../shared/record-list';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button, IconButton } from '../../ui/button';
import { EmptyState } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Confirm } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ABOUT_THE_COMPANION, NeedHelpNow, SignInToAsk } from './reassurances';

export function ConversationList(): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  const signedIn = useMember().session.status === 'member';
  const [doomed, setDoomed] = useState<RecordOf<'conversation'>>();
  const remove = useAction(async ({ store }, id: string) => {
    await store.write((transaction) => transaction.remove('conversation', id));
    setDoomed(undefined);
  });
  return (
    <Screen kind="tab" title="Companion" scroll={false} actions={<NeedHelpNow />}>
      <RecordList
        table="conversation"
        header={
          <Stack>
            {signedIn ? (
              <Button icon={Plus} label="New conversation" onPress={() => router.push('Conversation')} />
            ) : (
              <SignInToAsk />
            )}
            <Text preset="caption">{ABOUT_THE_COMPANION}</Text>
          </Stack>
        }
        renderRecord={(conversation) => (
          <Inline gap="xs" style={{ marginBottom: -space.md }}>
            <Row
              title={conversation.title}
              detail={dateOf(conversation.updatedAt)}
              trailing={null}
              onPress={() => router.push('Conversation', { id: conversation.id })}
              style={{ flex: 1 }}
            />
            <IconButton
              label={`Delete ${conversation.title}`}
              icon={Trash}
              colour="muted"
              onPress={() => setDoomed(conversation)}
            />
          </Inline>
        )}
        empty={
          <EmptyState
            icon={MessageCircle}
            title="Ask about the Bible"
            detail="A passage, a person, a hard word, or what Scripture says about something you're facing."
          />
        }
      />
      {doomed && (
        <Confirm
          title="Delete this conversation?"
          message="It will be removed from all your devices. This can't be undone."
          action="Delete conversation"
          onConfirm={() => remove.run(doomed.id)}
          onClose={() => setDoomed(undefined)}
        />
      )}
    </Screen>
  );
}
