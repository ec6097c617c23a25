import { saveProfile } from '@devotional/client';
import { zoneOffsetMs } from '@devotional/domain';
import type { ReactElement } from 'react';
import { deviceTimeZone } from '../../platform/time-zone';
import { useAction } from '../../shared/data/action';
import { useMember } from '../../shared/data/member';
import { useValue } from '../../shared/data/records';
import { useClock } from '../../shared/data/today';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Inline } from '../../ui/stack';

const DECLINED_ZONE_KEY = 'declined-zone';

/** The device's zone if its clocks differ from the profile's: two names for one time aren't worth a question. */
function differingZone(now: number, profileZone: string): string {
  const zone = deviceTimeZone();
  return zoneOffsetMs(now, zone) === zoneOffsetMs(now, profileZone) ? '' : zone;
}

function ZoneOffer({ zone }: { zone: string }): ReactElement | null {
  const declined = useValue<string>(DECLINED_ZONE_KEY);
  const accept = useAction(({ store }) => saveProfile(store, { timeZone: zone }));
  const decline = useAction(({ store }) => store.setValue(DECLINED_ZONE_KEY, zone));
  if (declined === undefined || declined === zone) return null;
  return (
    <Notice message={`This device is on ${zone.replaceAll('_', ' ')} time. Should your days follow it?`}>
      <Inline wrap>
        <Button label="Switch" onPress={accept.run} />
        <Button label="Keep as it is" kind="plain" onPress={decline.run} />
      </Inline>
    </Notice>
  );
}

export function TodayNotices(): ReactElement {
  const router = useRouter();
  const zone = useClock(differingZone);
  return (
    <>
      {useMember().session.status === 'expired' && (
        <Notice message="Sign in again to keep syncing. Everything you wrote is still here.">
          <Button label="Sign in" onPress={() => router.navigate('SignIn')} />
        </Notice>
      )}
      {zone !== '' && <ZoneOffer zone={zone} />}
    </>
  );
}
