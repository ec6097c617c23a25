import { useIsFocused } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, type ReactElement } from 'react';
import { useMember } from '../../shared/data/member';
import { useIsPremium } from '../../shared/data/premium';
import { useGoBack, useRouter, type ScreenProps } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button, IconButton } from '../../ui/button';
import { Icon } from '../../ui/icon';
import { Notice } from '../../ui/notice';
import { Inline, Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { Offer } from './offer';

const BENEFITS = [
  'Every lesson in every learning path',
  'Unlimited companion questions, within a fair-use cap of 200 a day',
  'All content, now and as it is added',
];

export function Paywall({ route }: ScreenProps<'Paywall'>): ReactElement {
  const router = useRouter();
  const goBack = useGoBack();
  const signedIn = useMember().session.status === 'member';
  const unlocked = [useIsPremium(), useIsFocused()].every(Boolean);
  const lessonId = route.params?.lessonId;
  const leave = useEffectEvent(() => (lessonId ? router.replace('Lesson', { lessonId }) : goBack()));
  useEffect(() => {
    if (unlocked) leave();
  }, [unlocked]);

  return (
    <Screen kind="closable" title="Premium" actions={<IconButton label="Close" icon={X} onPress={goBack} />}>
      <Stack>
        {BENEFITS.map((benefit) => (
          <Inline key={benefit} gap="md">
            <Icon glyph={Check} colour="moss" />
            <Text>{benefit}</Text>
          </Inline>
        ))}
        <Text colour="muted">The daily reading, the whole Bible and prayer are always free.</Text>
      </Stack>
      {signedIn ? (
        <Offer />
      ) : (
        <Notice message="A subscription belongs to an account, so that it follows you to every device.">
          <Button label="Sign in or create an account" onPress={() => router.navigate('SignIn')} />
        </Notice>
      )}
      <Inline wrap style={{ justifyContent: 'center' }}>
        <Button kind="plain" role="link" label="Terms" onPress={() => router.navigate('Terms')} />
        <Button kind="plain" role="link" label="Privacy" onPress={() => router.navigate('Privacy')} />
      </Inline>
    </Screen>
  );
}
