import { Button, Group, Stack, Text, Title } from '@mantine/core';
import { useEffect, useRef, useState, type ReactElement } from 'react';
import type { ImportPreview, ImportRow } from '../server/contract';
import { count, formatDate } from '../ui/wording';

const PAGE = 100;

function PlannedRow({
  row: { place, date, title, passage, change, advice },
}: {
  row: ImportRow;
}): ReactElement {
  return (
    <li className="row" style={{ paddingInline: 0, borderRadius: 0 }}>
      <div>
        <div className="label">{formatDate(date, { dateStyle: 'full' })}</div>
        <Text className="serif" size="lg">
          {title}
        </Text>
        <div className="caption">
          {[place, passage, change?.replaces && `in place of “${change.replaces}”`]
            .filter(Boolean)
            .join(' · ')}
        </div>
        {advice.length > 0 && (
          <details className="caption">
            <summary style={{ paddingBlock: 6 }}>{count(advice.length, 'suggestion')}</summary>
            {advice.map((line, index) => (
              <div key={index}>{line}</div>
            ))}
          </details>
        )}
      </div>
      {!change && <span className="tag">Unchanged</span>}
      {change?.isEditors && (
        <span className="tag" data-tone="gold">
          Replaces an editor’s work
        </span>
      )}
    </li>
  );
}

interface ImportPlanProps {
  name: string;
  plan: ImportPreview;
  busy: boolean;
  onPublish: () => void;
}

export function ImportPlan({ name, plan: { rows, errors }, busy, onPublish }: ImportPlanProps): ReactElement {
  const [shown, setShown] = useState(PAGE);
  const heading = useRef<HTMLHeadingElement>(null);
  useEffect(() => heading.current?.focus(), []);
  const changes = rows.filter(({ change }) => change).length;
  const failed = errors.length > 0;
  return (
    <Stack className={failed ? 'problem' : 'card'} component="section">
      <Group justify="space-between">
        <div>
          <Title order={2} ref={heading} tabIndex={-1} style={{ outline: 'none' }}>
            {name}
          </Title>
          <Text c={failed ? 'var(--clay)' : 'dimmed'}>
            {failed
              ? `Nothing was imported. Mend ${count(errors.length, 'problem')}, then choose the file again.`
              : `${count(changes, 'date')} will change, of ${rows.length} in the file.`}
          </Text>
        </div>
        {!failed && changes > 0 && (
          <Button loading={busy} onClick={onPublish}>
            Publish {count(changes, 'devotional')}
          </Button>
        )}
      </Group>
      <ul className="rows">
        {failed
          ? errors.slice(0, shown).map((error) => (
              <Text key={error} component="li" py="xs">
                {error}
              </Text>
            ))
          : rows.slice(0, shown).map((row) => <PlannedRow key={row.date} row={row} />)}
      </ul>
      {(failed ? errors : rows).length > shown && (
        <Button variant="subtle" onClick={() => setShown(shown + PAGE)}>
          Show more
        </Button>
      )}
    </Stack>
  );
}
