import { isTimeZone } from '@devotional/domain';
import { rawTimeZones } from '@vvo/tzdb';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { deviceTimeZone } from '../../platform/time-zone';
import { useClient } from '../../shared/data/client';
import { useTimeZone } from '../../shared/data/today';
import { formatTime } from '../../shared/dates';
import { useGoBack } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { SearchField } from '../../shared/search-field';
import { Row } from '../../ui/row';
import { Text } from '../../ui/text';
import { useProfileChange } from './use-profile-change';

const SHOWN = 12;

function fold(words: string): string {
  return words
    .normalize('NFD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
}

function zonesMatching(typed: string): typeof rawTimeZones {
  const wanted = fold(typed);
  if (wanted === '') return [];
  return rawTimeZones
    .filter((zone) =>
      [...zone.group, ...zone.mainCities, zone.countryName].some((name) => fold(name).includes(wanted)),
    )
    .slice(0, SHOWN)
    .filter(({ name }) => isTimeZone(name));
}

export function TimeZone(): ReactElement {
  const { now } = useClient();
  const current = useTimeZone();
  const change = useProfileChange();
  const goBack = useGoBack();
  const [typed, setTyped] = useState('');
  const found = zonesMatching(typed);
  const row = (timeZone: string, place: string): ReactElement => (
    <Row
      key={timeZone}
      title={timeZone.replaceAll('_', ' ')}
      detail={`${place} · ${formatTime(now(), timeZone)} now`}
      trailing={null}
      onPress={() => {
        change({ timeZone });
        goBack();
      }}
    />
  );
  return (
    <Screen title="Time zone">
      <Text>{`Your days begin at midnight in ${current.replaceAll('_', ' ')}. Your streak travels with you.`}</Text>
      <SearchField label="Search by city or country" value={typed} onChange={setTyped} />
      <View>
        {typed.trim() === ''
          ? row(deviceTimeZone(), 'This device')
          : found.map(({ name, countryName }) => row(name, countryName))}
      </View>
      {typed.trim() !== '' && found.length === 0 && (
        <Text colour="muted">Nothing by that name. Try a large city nearby, or the country.</Text>
      )}
    </Screen>
  );
}
