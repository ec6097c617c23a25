import { REPORT_LIMIT, type RecordOf } from '@devotional/domain';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import { useState, type ReactElement } from 'react';
import { useAction } from '../../shared/data/action';
import { PassageCard } from '../../shared/passage/passage-card';
import { ReferenceLink } from '../../shared/passage/reference-link';
import { Button, IconButton } from '../../ui/button';
import { Sheet } from '../../ui/sheet';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { space } from '../../ui/theme';
import { showToast } from '../../ui/toast';

/** A block quote is Scripture, with its reference on the line before. The words shown are this device's own copy. */
function quotedReference(block: string): string | undefined {
  return /^(.+)\n> /.exec(block)?.[1];
}

function ReportSheet({ messageId, onClose }: { messageId: string; onClose(): void }): ReactElement {
  const [reason, setReason] = useState('');
  const report = useAction(async ({ session }) => {
    await session.call('/chat/report', { body: { messageId, reason } });
    showToast('Thank you. An editor will look at it.');
    onClose();
  });
  return (
    <Sheet title="Report this reply" onClose={onClose}>
      <Text>
        An editor will see this reply and what you write here, but not your question or who you are.
      </Text>
      <TextField
        label="What is wrong with it?"
        hint="Optional."
        multiline
        value={reason}
        onChangeText={setReason}
        limit={REPORT_LIMIT}
      />
      <Button
        label="Send report"
        busy={report.pending}
        disabled={reason.length > REPORT_LIMIT}
        onPress={report.run}
      />
    </Sheet>
  );
}

export function Reply({ message }: { message: RecordOf<'message'> }): ReactElement {
  const [reporting, setReporting] = useState(false);
  const copy = useAction(() =>
    setStringAsync(message.text.replace(/^> /gm, '')).then(() => showToast('Copied')),
  );
  const blocks = message.text.split('\n\n');
  const quoted = blocks.map(quotedReference);
  const others = message.citations?.filter((reference) => !quoted.includes(reference)) ?? [];
  return (
    <Stack testID="reply">
      {blocks.map((block, index) => {
        const reference = quoted[index];
        return reference ? (
          <PassageCard key={index} reference={reference} preset="narrow" />
        ) : (
          <Text key={index} selectable>
            {block.replace(/\\([\\<>*_[\]`#])/g, '$1')}
          </Text>
        );
      })}
      <Inline wrap style={{ columnGap: space.lg, rowGap: 0, marginTop: -space.sm }}>
        {others.map((reference) => (
          <ReferenceLink key={reference} reference={reference} />
        ))}
        <Inline style={{ gap: 0, marginLeft: 'auto' }}>
          <IconButton label="Copy" icon={Copy} colour="muted" onPress={copy.run} />
          <IconButton
            label="Report this reply"
            icon={Flag}
            colour="muted"
            onPress={() => setReporting(true)}
          />
        </Inline>
      </Inline>
      {reporting && <ReportSheet messageId={message.id} onClose={() => setReporting(false)} />}
    </Stack>
  );
}
