import { createContext, use, type ComponentType, type ReactNode } from 'react';
import type { Glyph } from '../ui/icon';
import type { RouteName, ScreenProps, TabName } from './routes';

export interface ScreenEntry<Name extends RouteName> {
  /** Its web address, such as `prayer/edit/:id?`. It must not be one of the server's routes. */
  path: string;
  title: string;
  component(props: ScreenProps<Name>): ReactNode;
  /** When it can be opened: `inside` the app unless this says otherwise. */
  stage?: 'welcome' | 'onboarding' | 'always';
}

/** What a feature adds to the app. Each component is made by `onDemand`, so none of it weighs on start-up. */
export interface Feature {
  tab?: { name: TabName; path: string; icon: Glyph; component: ComponentType };
  screens?: { [Name in RouteName]?: ScreenEntry<Name> };
  /** Mounted inside the app once Today has shown, for work such as scheduling reminders. */
  background?: ComponentType;
  /** Today's one "Continue" row. With nothing to offer, it renders its children: the next feature's offer. */
  continueRow?: ComponentType<{ children: ReactNode }>;
  /** The button at the foot of Today. */
  todayAction?: ComponentType;
  /** Rows for Settings. */
  settings?: ComponentType;
}

export const FeaturesContext = createContext<readonly Feature[]>([]);

/** What the features offer for one place, in the app's order. */
export function useContributions<Place extends keyof Feature>(place: Place): NonNullable<Feature[Place]>[] {
  return use(FeaturesContext).flatMap((feature) => feature[place] ?? []) as NonNullable<Feature[Place]>[];
}
