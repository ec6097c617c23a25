import { account } from '../features/account/feature';
import { bible } from '../features/bible/feature';
import { companion } from '../features/companion/feature';
import { journal } from '../features/journal/feature';
import { memory } from '../features/memory/feature';
import { onboarding } from '../features/onboarding/feature';
import { paths } from '../features/paths/feature';
import { plans } from '../features/plans/feature';
import { prayer } from '../features/prayer/feature';
import { progress } from '../features/progress/feature';
import { reading } from '../features/reading/feature';
import { reminders } from '../features/reminders/feature';
import { subscription } from '../features/subscription/feature';
import { today } from '../features/today/feature';
import { welcome } from '../features/welcome/feature';
import type { Feature } from '../shared/feature';

/** Their order is that of the tabs, and of the offers for Today's "Continue" row. */
export const features: readonly Feature[] = [
  today,
  bible,
  plans,
  paths,
  prayer,
  companion,
  reading,
  memory,
  journal,
  progress,
  reminders,
  subscription,
  welcome,
  onboarding,
  account,
];
