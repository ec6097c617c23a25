import type { RestoreOutcome } from '@devotional/client';
import type { Package } from '@devotional/domain';
import { useState, type ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';
import { useAction } from '../../shared/data/action';
import { Button } from '../../ui/button';
import { ChoiceList } from '../../ui/choices';
import { Notice } from '../../ui/notice';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';
import { useShop, type Shop } from './use-shop';

const PERIODS: Record<Package, { name: string; unit: string }> = {
  weekly: { name: 'Weekly', unit: 'week' },
  monthly: { name: 'Monthly', unit: 'month' },
  annual: { name: 'Annual', unit: 'year' },
};

const RESTORE_MESSAGES: Record<RestoreOutcome, string> = {
  restored: 'Your subscription is restored.',
  'nothing found': 'No subscription was found to restore.',
  'cannot connect': "Can't connect just now. Try again when you're online.",
};

function Offerings({ shop: { service, offerings, standIn } }: { shop: Shop }): ReactElement {
  const [period, setPeriod] = useState<Package>('monthly');
  const [message, setMessage] = useState<string>();
  const chosen = offerings.find((offering) => offering.package === period) ?? offerings[0];
  const refuse = (error: Error): void => setMessage(error.message);
  const purchase = useAction(async (_, wanted: Package) => {
    setMessage(undefined);
    if (await service.purchase(wanted)) showToast('Premium is open. Thank you.');
  }, refuse);
  const restore = useAction(async () => {
    const outcome = await service.restore();
    (outcome === 'restored' ? showToast : setMessage)(RESTORE_MESSAGES[outcome]);
  }, refuse);
  return (
    <Stack>
      {standIn && <Notice message="This is a stand-in store for trying the app. Nothing is charged." />}
      <ChoiceList
        label="Period"
        hideLabel
        value={chosen?.package}
        onChange={setPeriod}
        choices={offerings.map(({ package: value, price }) => ({
          value,
          label: PERIODS[value].name,
          detail: <Text preset="name">{`${price} a ${PERIODS[value].unit}`}</Text>,
        }))}
      />
      {message && <Notice failure message={message} />}
      {chosen ? (
        <>
          <Button label="Purchase" busy={purchase.pending} onPress={() => purchase.run(chosen.package)} />
          <Text preset="caption" centred>
            {`Renews at ${chosen.price} each ${PERIODS[chosen.package].unit} until you cancel, which you can do at any time in your store account.`}
          </Text>
        </>
      ) : (
        <Notice message="The store has no prices to show just now. Try again later." />
      )}
      <Button kind="plain" label="Restore" busy={restore.pending} onPress={restore.run} />
    </Stack>
  );
}

export function Offer(): ReactElement {
  const { data: shop, error, refetch, isFetching } = useShop();
  if (shop) return <Offerings shop={shop} />;
  if (shop === null)
    return (
      <Notice message="Subscriptions are bought in the phone app. Once you have one, it works here too." />
    );
  if (!error) return <ActivityIndicator aria-label="Loading prices" />;
  return (
    <Notice failure message={error.message}>
      <Button kind="outlined" label="Try again" busy={isFetching} onPress={() => void refetch()} />
    </Notice>
  );
}
