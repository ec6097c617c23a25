import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useEffect, useMemo, type ComponentType, type ReactElement } from 'react';
import identity from '../../identity.json';
import { keepOfflineCopy } from '../platform/offline-copy';
import { useMember } from '../shared/data/member';
import type { RouteParams } from '../shared/routes';
import { useTheme } from '../ui/theme';
import { linkingAt, screensAt, type Stage } from './addresses';
import { Boundary } from './boundary';
import { Tabs } from './tabs';

const Stack = createNativeStackNavigator<RouteParams>();

export function Navigation(): ReactElement {
  const { session, profile } = useMember();
  const theme = useTheme();
  const stage: Stage = session.status === 'welcome' ? 'welcome' : profile ? 'inside' : 'onboarding';
  const linking = useMemo(() => linkingAt(stage), [stage]);
  const colors = {
    primary: theme.moss,
    background: theme.paper,
    card: theme.card,
    text: theme.ink,
    border: theme.hairline,
    notification: theme.clay,
  };
  useEffect(keepOfflineCopy, []);
  return (
    <NavigationContainer
      linking={linking}
      theme={{ ...DefaultTheme, dark: theme.dark, colors }}
      documentTitle={{
        formatter: (options, route) => `${String(options?.title ?? route?.name)} · ${identity.name}`,
      }}
    >
      <Stack.Navigator
        screenOptions={{ headerShown: false }}
        screenLayout={({ children, navigation }) => (
          <Boundary onLeave={navigation.canGoBack() ? () => navigation.goBack() : undefined}>
            {children}
          </Boundary>
        )}
      >
        <Stack.Group navigationKey={stage}>
          {stage === 'inside' && <Stack.Screen name="Tabs" component={Tabs} />}
          {screensAt(stage).map(([name, { component, title }]) => (
            <Stack.Screen key={name} name={name} component={component as ComponentType} options={{ title }} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
