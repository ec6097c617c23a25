import { Button, Group, SimpleGrid, Stack, Text } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import type { Report } from '../server/contract';
import { useRead } from '../server/queries';
import { call } from '../server/session';
import { Empty, Loaded, Page, Problem } from '../ui/page';
import { PieceRow } from '../ui/piece-row';
import { formatTime } from '../ui/wording';

/** A reply is Markdown. Its Scripture is set apart, and all else stays text. */
function Reply({ text }: { text: string }): ReactElement {
  const lines = text.replaceAll('**', '').split('\n').filter(Boolean);
  return (
    <Stack gap="xs">
      {lines.map((line, index) =>
        line.startsWith('>') ? (
          <p key={index} className="prose wash">
            {line.slice(1).trim()}
          </p>
        ) : (
          <Text key={index}>{line}</Text>
        ),
      )}
    </Stack>
  );
}

function ReportCard({ report }: { report: Report }): ReactElement {
  const closing = useMutation({ mutationFn: () => call(`reports/${report.id}`, { method: 'DELETE' }) });
  return (
    <SimpleGrid className="card" component="article" cols={{ base: 1, sm: 2 }} spacing="xl">
      <Stack gap="sm">
        <div>
          <div className="label">Reported {formatTime(report.reportedAt)}</div>
          <Text className="serif" size="lg">
            {report.reason || 'No reason was given.'}
          </Text>
        </div>
        <div className="label">Study notes that it used</div>
        {report.notes.length === 0 && (
          <Text c="dimmed">None. It drew on Scripture and the notes on books alone.</Text>
        )}
        <ul className="rows outlined">
          {report.notes.map((note) => (
            <li key={note.key}>
              <PieceRow piece={note} section="reports" />
            </li>
          ))}
        </ul>
        <Problem error={closing.error} />
        <Group>
          <Button variant="default" loading={closing.isPending} onClick={() => closing.mutate()}>
            Close report
          </Button>
        </Group>
      </Stack>
      <Stack gap="sm">
        <div className="label">The companion’s reply</div>
        <Reply text={report.reply} />
      </Stack>
    </SimpleGrid>
  );
}

export function Reports(): ReactElement {
  return (
    <Page
      title="Reported replies"
      lead="Replies of the companion that members asked you to look at. You never see who asked, or their question."
    >
      <Loaded query={useRead<{ reports: Report[] }>('reports')}>
        {({ reports }) =>
          reports.length === 0 ? (
            <Empty title="Nothing to look at">When a member reports a reply, it will wait here.</Empty>
          ) : (
            reports.map((report) => <ReportCard key={report.id} report={report} />)
          )
        }
      </Loaded>
    </Page>
  );
}
