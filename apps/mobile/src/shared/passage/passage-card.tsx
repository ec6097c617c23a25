import type { ReactElement } from 'react';
import { Card } from '../../ui/card';
import type { TextPreset } from '../../ui/text';
import { space } from '../../ui/theme';
import { PassageText } from './passage-text';
import { ReferenceLink } from './reference-link';
import { usePassage } from './use-passage';

interface PassageCardProps {
  reference: string;
  preset?: TextPreset;
  /** The verse being read aloud. */
  spoken?: number;
}

/** The stored words under their reference, which opens the Bible. */
export function PassageCard({ reference, preset = 'prose', spoken }: PassageCardProps): ReactElement | null {
  const passage = usePassage(reference);
  if (!passage) return null;
  return (
    <Card style={{ paddingTop: space.xs, gap: 0 }}>
      <ReferenceLink reference={reference} />
      <PassageText
        passage={passage}
        preset={preset}
        lookOf={(verse) => (verse === spoken ? { fill: 'wash' } : {})}
      />
    </Card>
  );
}
