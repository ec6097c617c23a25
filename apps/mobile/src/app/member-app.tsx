import { QueryClientProvider } from '@tanstack/react-query';
import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ClientContext } from '../shared/data/client';
import { MemberContext, memberQuery } from '../shared/data/member';
import { useStored } from '../shared/data/queries';
import { FeaturesContext } from '../shared/feature';
import { ReadingSizeContext } from '../ui/text';
import { ThemeContext, themes, useTheme } from '../ui/theme';
import { Toasts } from '../ui/toast';
import { Boundary } from './boundary';
import { features } from './features';
import type { Launched } from './launch';
import { Navigation } from './navigation';

function AsMember(): ReactElement | null {
  const member = useStored(memberQuery);
  const systemTheme = useTheme();
  if (!member) return null;
  const { theme: chosen, readingSize } = member.preferences;
  const theme = chosen === 'system' ? systemTheme : themes[chosen];
  return (
    <MemberContext value={member}>
      <ThemeContext value={theme}>
        <ReadingSizeContext value={readingSize}>
          <StatusBar style={theme.dark ? 'light' : 'dark'} />
          <Navigation />
          <Toasts />
        </ReadingSizeContext>
      </ThemeContext>
    </MemberContext>
  );
}

export function MemberApp({ client, queries }: Launched): ReactElement {
  return (
    <ClientContext value={client}>
      <QueryClientProvider client={queries}>
        <FeaturesContext value={features}>
          <Boundary>
            <AsMember />
          </Boundary>
        </FeaturesContext>
      </QueryClientProvider>
    </ClientContext>
  );
}
