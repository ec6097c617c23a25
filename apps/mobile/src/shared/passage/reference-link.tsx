import { displayReference } from '@devotional/scripture';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { ReactElement } from 'react';
import { Button } from '../../ui/button';
import { useRouter } from '../routes';

/** Opens a reference in the Bible. */
export function ReferenceLink({ reference, label }: { reference: string; label?: string }): ReactElement {
  const router = useRouter();
  return (
    <Button
      kind="plain"
      role="link"
      icon={BookOpen}
      label={label ?? displayReference(reference)}
      onPress={() => router.push('Passage', { reference })}
      style={{ alignSelf: 'flex-start', paddingHorizontal: 0, maxWidth: '100%' }}
    />
  );
}
