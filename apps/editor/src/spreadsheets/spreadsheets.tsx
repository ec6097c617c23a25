import { addDays, daysQuerySchema } from '@devotional/domain';
import { Button, FileButton, Group, SimpleGrid, Stack, Text, TextInput, Title } from '@mantine/core';
import { useForm } from '@mantine/form';
import { useMutation } from '@tanstack/react-query';
import { useRef, type ReactElement } from 'react';
import type { ImportPreview } from '../server/contract';
import { call } from '../server/session';
import { Page, Problem } from '../ui/page';
import { count, today } from '../ui/wording';
import { ImportPlan } from './import-plan';

const FILE_LIMIT_BYTES = 10 * 1024 * 1024;

function upload<Reply>(path: string, file: Blob): Promise<Reply> {
  return call<Reply>(path, {
    method: 'POST',
    body: file,
    headers: { 'content-type': 'application/octet-stream' },
  });
}

async function preview(chosen: File): Promise<ImportPreview & { file: File }> {
  if (chosen.size > FILE_LIMIT_BYTES) throw new Error('A file may be at most 10 MB.');
  // A copy, so that what is published is what was previewed even if the file is saved again.
  const file = new File([await chosen.arrayBuffer()], chosen.name);
  return { ...(await upload<ImportPreview>('import/preview', file)), file };
}

function Export(): ReactElement {
  const range = useForm({ initialValues: { from: today(), to: addDays(today(), 30) } });
  const download = useMutation({
    async mutationFn(format: 'csv' | 'xlsx') {
      const { from, to } = range.values;
      if (!daysQuerySchema.safeParse(range.values).success)
        throw new Error('Choose two dates in order, at most a year apart.');
      const file = await call<Blob, 'blob'>('export', { query: { from, to, format }, responseType: 'blob' });
      const link = Object.assign(document.createElement('a'), {
        href: URL.createObjectURL(file),
        download: `devotionals-${from}-to-${to}.${format}`,
      });
      link.click();
      URL.revokeObjectURL(link.href);
    },
  });
  return (
    <Stack className="card" component="section">
      <Title order={2}>Export</Title>
      <Text c="dimmed">What members will read, up to a year at a time. It makes a good template.</Text>
      <Group grow>
        <TextInput label="From" type="date" {...range.getInputProps('from')} />
        <TextInput label="To" type="date" {...range.getInputProps('to')} />
      </Group>
      <Problem error={download.error} />
      <Group gap="xs">
        <Button variant="default" onClick={() => download.mutate('xlsx')}>
          Download xlsx
        </Button>
        <Button variant="default" onClick={() => download.mutate('csv')}>
          Download CSV
        </Button>
      </Group>
    </Stack>
  );
}

export function Spreadsheets(): ReactElement {
  const clearPicker = useRef<() => void>(null);
  const previewing = useMutation({ mutationFn: preview, onSettled: () => clearPicker.current?.() });
  const importing = useMutation({
    mutationFn: ({ file, edition }: { file: File; edition: string }) =>
      upload<{ published: number }>(`import?edition=${edition}`, file),
    onSuccess: () => previewing.reset(),
    onError: (_error, { file }) => previewing.mutate(file),
  });
  const plan = previewing.data;
  function choose(file: File | null): void {
    importing.reset();
    if (file) previewing.mutate(file);
  }
  return (
    <Page title="Spreadsheets" lead="Plan a season in a spreadsheet, then bring it in all at once.">
      <Problem error={previewing.error ?? importing.error} />
      {importing.data && (
        <div className="wash" role="status">
          Published {count(importing.data.published, 'devotional')}.
        </div>
      )}
      {plan && (
        <ImportPlan
          name={plan.file.name}
          plan={plan}
          busy={importing.isPending}
          onPublish={() => importing.mutate(plan)}
        />
      )}
      <SimpleGrid cols={{ base: 1, sm: 2 }}>
        <Stack className="card" component="section">
          <Title order={2}>Import</Title>
          <Text c="dimmed">
            A CSV or xlsx file of up to 10 MB, with a row for each date. You will see what it changes before
            anything is published.
          </Text>
          <Group gap={6}>
            {['date', 'passage', 'title', 'body', 'question'].map((name) => (
              <span key={name} className="tag" data-tone="moss">
                {name}
              </span>
            ))}
            <span className="caption">and, if you like, context, prayer and further reading</span>
          </Group>
          <Group mt="auto">
            <FileButton onChange={choose} resetRef={clearPicker} accept=".csv,.tsv,.txt,.xlsx">
              {(props) => (
                <Button {...props} loading={previewing.isPending}>
                  Choose a file
                </Button>
              )}
            </FileButton>
          </Group>
        </Stack>
        <Export />
      </SimpleGrid>
    </Page>
  );
}
