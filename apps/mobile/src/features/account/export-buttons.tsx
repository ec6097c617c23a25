import { exportDocument, exportEverything } from '@devotional/client';
import type { ReactElement } from 'react';
import { offerFile } from '../../platform/files';
import { useAction } from '../../shared/data/action';
import { Button } from '../../ui/button';

export function ExportButtons(): ReactElement {
  const save = useAction(async (client, form: 'document' | 'json') => {
    const everything = await exportEverything(client);
    await (form === 'json'
      ? offerFile('prayers-and-notes.json', 'application/json', JSON.stringify(everything, null, 2))
      : offerFile('prayers-and-notes.html', 'text/html', exportDocument(everything)));
  });
  return (
    <>
      <Button kind="outlined" label="Export a readable document" onPress={() => save.run('document')} />
      <Button kind="outlined" label="Export as JSON" onPress={() => save.run('json')} />
    </>
  );
}
