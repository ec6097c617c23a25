export { GuidedPrayer } from './guided-prayer';
export { PrayThrough } from './pray-through';
export { PrayerEditor } from './prayer-editor';
export { PrayerList } from './prayer-list';
