import { HELP_MESSAGE } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { useRouter } from '../../shared/routes';
import { Button } from '../../ui/button';
import { Notice } from '../../ui/notice';
import { Sheet } from '../../ui/sheet';
import { Text } from '../../ui/text';

export const ABOUT_THE_COMPANION =
  'The companion is software, not a person or a pastor, and it can be wrong. The Scripture it shows is always the stored text.';

/** It needs no connection, account or question. */
export function NeedHelpNow(): ReactElement {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button kind="plain" label="Need help now?" onPress={() => setOpen(true)} style={{ flexShrink: 1 }} />
      {open && (
        <Sheet title="Need help now?" onClose={() => setOpen(false)}>
          <Text selectable dataDetectorType="all">
            {HELP_MESSAGE}
          </Text>
        </Sheet>
      )}
    </>
  );
}

export function SignInToAsk(): ReactElement {
  const router = useRouter();
  return (
    <Notice message="The companion needs an account. Three questions a day are free.">
      <Button label="Sign in or create an account" onPress={() => router.navigate('SignIn')} />
    </Notice>
  );
}
