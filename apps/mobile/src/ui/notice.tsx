import type { ReactElement, ReactNode } from 'react';
import { Card } from './card';
import { Icon, type Glyph } from './icon';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { space } from './theme';

interface NoticeProps {
  message: string;
  icon?: Glyph;
  failure?: boolean;
  /** What the member can do about it. */
  children?: ReactNode;
}

export function Notice({ message, icon, failure, children }: NoticeProps): ReactElement {
  return (
    <Card surface={failure ? 'card' : 'wash'} style={{ paddingVertical: space.md, borderRadius: space.lg }}>
      <Inline gap="md" role={failure ? 'alert' : 'status'} aria-live="polite">
        {icon && <Icon glyph={icon} colour={failure ? 'clay' : 'moss'} />}
        <Text colour={failure ? 'clay' : 'ink'}>{message}</Text>
      </Inline>
      {children}
    </Card>
  );
}

interface EmptyStateProps {
  title: string;
  detail?: string;
  icon?: Glyph;
  children?: ReactNode;
}

export function EmptyState({ title, detail, icon, children }: EmptyStateProps): ReactElement {
  return (
    <Stack style={{ alignItems: 'center', paddingVertical: space.xxl, paddingHorizontal: space.gutter }}>
      {icon && <Icon glyph={icon} colour="moss" size={40} />}
      <Text preset="heading" centred>
        {title}
      </Text>
      {detail ? (
        <Text colour="muted" centred>
          {detail}
        </Text>
      ) : null}
      {children}
    </Stack>
  );
}
