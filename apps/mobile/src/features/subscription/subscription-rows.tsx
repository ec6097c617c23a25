import { ENTITLEMENT_KEY, type Entitlement } from '@devotional/client';
import { useState, type ReactElement } from 'react';
import { Linking, Platform } from 'react-native';
import identity from '../../../identity.json';
import { useIsPremium } from '../../shared/data/premium';
import { useValue } from '../../shared/data/records';
import { useDateOf } from '../../shared/data/today';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';
import { showError } from '../../ui/toast';

const STORE_PAGES = [
  { os: 'ios', name: 'the App Store', url: 'https://apps.apple.com/account/subscriptions' },
  {
    os: 'android',
    name: 'Google Play',
    url: `https://play.google.com/store/account/subscriptions?package=${identity.bundleIdentifier}`,
  },
];

const open = (url: string): void => void Linking.openURL(url).catch(showError);

export function SubscriptionRows(): ReactElement {
  const router = useRouter();
  const dateOf = useDateOf();
  const isPremium = useIsPremium();
  const expiresAt = useValue<Entitlement>(ENTITLEMENT_KEY)?.expiresAt;
  const [choosing, setChoosing] = useState(false);
  const ownStore = STORE_PAGES.find(({ os }) => os === Platform.OS);
  return (
    <>
      {isPremium === false && (
        <Row
          title="Premium"
          detail="Every lesson, and more questions."
          onPress={() => router.navigate('Paywall')}
        />
      )}
      <Row
        title="Manage subscription"
        detail={isPremium && expiresAt ? `Premium, paid until ${dateOf(expiresAt)}` : undefined}
        onPress={() => (ownStore ? open(ownStore.url) : setChoosing(true))}
      />
      {choosing && (
        <Sheet title="Manage subscription" onClose={() => setChoosing(false)}>
          <Text>Change or cancel it in the store where you bought it.</Text>
          {STORE_PAGES.map(({ name, url }) => (
            <Button key={name} kind="outlined" role="link" label={`Open ${name}`} onPress={() => open(url)} />
          ))}
        </Sheet>
      )}
    </>
  );
}
