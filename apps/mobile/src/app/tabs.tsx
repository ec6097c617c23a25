import { createBottomTabNavigator, type BottomTabBarProps } from '@react-navigation/bottom-tabs';
import { useEffect, useState, type ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { View } from 'react-native';
import { useContributions } from '../shared/feature';
import type { TabName } from '../shared/routes';
import { Icon } from '../ui/icon';
import { Text, useSystemTextScale } from '../ui/text';
import { column, space, useTheme } from '../ui/theme';
import { showError } from '../ui/toast';
import { Touchable } from '../ui/touchable';
import { tabs } from './addresses';
import { Boundary } from './boundary';

const Tab = createBottomTabNavigator<Record<TabName, undefined>>();

// Lets Today finish before other work starts.
const BACKGROUND_DELAY_MS = 400;
// Beyond this, five names don't fit across a phone, and the icons stand alone.
const LARGEST_LABELLED_SCALE = 1.3;

function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const theme = useTheme();
  const labelled = useSystemTextScale() <= LARGEST_LABELLED_SCALE;
  return (
    <View
      role="navigation"
      style={{
        backgroundColor: theme.card,
        borderTopWidth: 1,
        borderTopColor: theme.hairline,
        paddingBottom: insets.bottom,
      }}
    >
      <View role="tablist" style={[column, { flexDirection: 'row', paddingHorizontal: space.xs }]}>
        {tabs.map(({ name, icon }, index) => {
          const selected = state.index === index;
          const colour = selected ? 'moss' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-label={name}
              aria-selected={selected}
              onPress={() => navigation.navigate(name)}
              style={{ flexGrow: 1, minHeight: 56, alignItems: 'center', gap: 2 }}
            >
              <View
                style={[
                  { paddingHorizontal: space.md, paddingVertical: 2, borderRadius: space.lg },
                  selected && { backgroundColor: theme.wash },
                ]}
              >
                <Icon glyph={icon} colour={colour} />
              </View>
              {labelled && (
                <Text preset={selected ? 'label' : 'caption'} colour={colour}>
                  {name}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

function BackgroundWork(): ReactElement[] | null {
  const workers = useContributions('background');
  const [begun, setBegun] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setBegun(true), BACKGROUND_DELAY_MS);
    return () => clearTimeout(timer);
  }, []);
  if (!begun) return null;
  return workers.map((Worker, index) => (
    <ErrorBoundary key={index} fallback={null} onError={showError}>
      <Worker />
    </ErrorBoundary>
  ));
}

export function Tabs(): ReactElement {
  return (
    <>
      <Tab.Navigator
        backBehavior="history"
        screenOptions={{ headerShown: false }}
        screenLayout={({ children }) => <Boundary>{children}</Boundary>}
        tabBar={(props) => <TabBar {...props} />}
      >
        {tabs.map(({ name, component }) => (
          <Tab.Screen key={name} name={name} component={component} />
        ))}
      </Tab.Navigator>
      <BackgroundWork />
    </>
  );
}
