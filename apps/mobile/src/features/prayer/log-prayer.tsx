import type { ReactElement } from 'react';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';

export function LogPrayer(): ReactElement {
  const router = useRouter();
  return <Button kind="outlined" label="Log prayer" onPress={() => router.navigate('PrayerEditor')} />;
}
