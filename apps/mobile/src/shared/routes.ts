import type { LocalDate } from '@devotional/domain';
import { useNavigation, type NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

export type TabName = 'Today' | 'Bible' | 'Paths' | 'Prayer' | 'Companion';

/**
 * The screens that one feature may open in another. A feature adds those that only it opens by merging
 * into this interface. Parameters are part of a web address, so they are text and never a member's words.
 */
export interface Routes {
  Welcome: undefined;
  Onboarding: undefined;
  Tabs: NavigatorScreenParams<Record<TabName, undefined>> | undefined;
  /** For a guest or an expired session. It goes back once signed in. */
  SignIn: undefined;
  ScriptureReader: { date: LocalDate };
  DevotionalReader: { date: LocalDate };
  PrayerEditor: { id?: string } | undefined;
  Journal: undefined;
  Progress: undefined;
  Settings: undefined;
  Privacy: undefined;
  Terms: undefined;
  Lesson: { lessonId: string };
  /** Goes back once the member is premium, or on to `lessonId` if one is given. */
  Paywall: { lessonId?: string } | undefined;
  /** The Bible, open at the reference's chapter with its verses marked, or scrolled to the verse `at`. */
  Passage: { reference: string; at?: string };
  Plans: undefined;
  /** With a reference, adds it to the verses being learned. */
  Memorise: { reference?: string } | undefined;
  /** Without an id, a new conversation; `about` is a reference to ask about. */
  Conversation: { id?: string; about?: string } | undefined;
}

export type RouteName = keyof Routes;
export type RouteParams = { [Name in RouteName]: Routes[Name] };

export interface ScreenProps<Name extends RouteName> {
  route: { params: Routes[Name] };
}

export function useRouter(): NativeStackNavigationProp<RouteParams> {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}

/** Leaves the screen, for Today if there is nothing behind it. */
export function useGoBack(): () => void {
  const router = useRouter();
  return () => (router.canGoBack() ? router.goBack() : router.navigate('Tabs'));
}
