import type { ReactElement } from 'react';
import type { Glyph } from '../ui/icon';
import { Row } from '../ui/row';

interface ContinueRowProps {
  icon: Glyph;
  title: string;
  from: string;
  onPress(): void;
}

export function ContinueRow({ title, from, ...row }: ContinueRowProps): ReactElement {
  return (
    <Row
      {...row}
      testID="continue-row"
      title={`Continue: ${title}`}
      detail={from}
      style={{ borderBottomWidth: 0, paddingVertical: 0 }}
    />
  );
}
