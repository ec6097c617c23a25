import { TABLES, type RecordOf, type SyncRecord, type TableName } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { Button } from '../ui/button';
import { Card } from '../ui/card';
import { Sheet } from '../ui/sheet';
import { Text } from '../ui/text';
import { useStored } from './data/queries';

interface EarlierVersionsProps<Table extends TableName> {
  table: Table;
  id: string;
  onUse(version: RecordOf<Table>): void;
}

/** Offers back what was written here before another device's version replaced it. */
export function EarlierVersions<Table extends TableName>({
  table,
  id,
  onUse,
}: EarlierVersionsProps<Table>): ReactElement | null {
  const [open, setOpen] = useState(false);
  const versions = useStored({
    key: ['earlier-versions', table, id],
    topics: [table],
    read: ({ store }) => store.earlierVersions(table, id),
  });
  if (!versions?.length) return null;
  const wordsOf = (version: SyncRecord): string =>
    (TABLES[table].writing ?? [])
      .map((field) => version[field])
      .filter(Boolean)
      .join('\n\n');
  return (
    <>
      <Button kind="plain" label={`Earlier versions (${versions.length})`} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title="Earlier versions" onClose={() => setOpen(false)}>
          <Text colour="muted">You wrote these here before a change from another device replaced them.</Text>
          {versions.map((version, index) => (
            <Card key={index}>
              <Text selectable>{wordsOf(version as SyncRecord)}</Text>
              <Button
                kind="outlined"
                label="Use this version"
                onPress={() => {
                  onUse(version);
                  setOpen(false);
                }}
              />
            </Card>
          ))}
        </Sheet>
      )}
    </>
  );
}
