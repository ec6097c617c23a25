import type { PrayerCategory } from '@devotional/domain';

export const CATEGORIES: Record<PrayerCategory, { label: string; meaning: string }> = {
  praise: { label: 'Praise', meaning: 'Telling God what you love about him.' },
  request: { label: 'Request', meaning: 'Asking for what you need.' },
  thanks: { label: 'Thanks', meaning: 'Saying thank you for something good.' },
  confession: { label: 'Confession', meaning: 'Owning a wrong, and asking to be forgiven.' },
  intercession: { label: 'Intercession', meaning: 'Praying for someone else.' },
};
