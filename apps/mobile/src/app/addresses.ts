import type { LinkingOptions } from '@react-navigation/native';
import identity from '../../identity.json';
import type { ScreenEntry } from '../shared/feature';
import type { RouteName, RouteParams } from '../shared/routes';
import { features } from './features';

export type Stage = 'welcome' | 'onboarding' | 'inside';

export const tabs = features.flatMap((feature) => feature.tab ?? []);

const screens = features.flatMap((feature) => Object.entries(feature.screens ?? {})) as [
  RouteName,
  ScreenEntry<RouteName>,
][];

/** The screens that can be opened at a stage, its own first. */
export function screensAt(stage: Stage): typeof screens {
  return [stage, 'always'].flatMap((wanted) =>
    screens.filter(([, entry]) => (entry.stage ?? 'inside') === wanted),
  );
}

/** Web addresses and deep links. Whatever they open has the stage's first screen behind it. */
export function linkingAt(stage: Stage): LinkingOptions<RouteParams> {
  const tabPaths = Object.fromEntries(tabs.map(({ name, path }) => [name, path]));
  return {
    prefixes: [`${identity.scheme}://`, identity.serverUrl],
    config: {
      initialRouteName: ({ welcome: 'Welcome', onboarding: 'Onboarding', inside: 'Tabs' } as const)[stage],
      screens: {
        ...(stage === 'inside' && { Tabs: { screens: tabPaths } }),
        ...Object.fromEntries(screensAt(stage).map(([name, { path }]) => [name, path])),
      },
    },
  };
}
