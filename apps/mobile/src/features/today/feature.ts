import Sprout from 'lucide-react-native/icons/sprout';
import type { Feature } from '../../shared/feature';
import { TodayScreen } from './today-screen';

// The one screen that isn't loaded on demand: nearly every launch shows it.
export const today: Feature = { tab: { name: 'Today', path: '', icon: Sprout, component: TodayScreen } };
