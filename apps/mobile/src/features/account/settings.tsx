import { translationNames } from '@devotional/scripture';
import { useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { version } from '../../../package.json';
import { useAction } from '../../shared/data/action';
import { savePreferences, useMember, useTranslation, type Preferences } from '../../shared/data/member';
import { useContributions } from '../../shared/feature';
import { ReadingSizeStepper } from '../../shared/reading-size';
import { ReminderField } from '../../shared/reminder-field';
import { useRouter } from '../../shared/routes';
import { Screen } from '../../shared/screen';
import { Button } from '../../ui/button';
import { CheckRow, ChoicePills, type Choice } from '../../ui/choices';
import { Notice } from '../../ui/notice';
import { Row } from '../../ui/row';
import { Sheet } from '../../ui/sheet';
import { Stack } from '../../ui/stack';
import { Text } from '../../ui/text';
import { space } from '../../ui/theme';
import { ExportButtons } from './export-buttons';
import { SignOut } from './sign-out';
import { describeSync, useUnsent } from './unsent';
import { useProfileChange } from './use-profile-change';

const THEMES: Choice<Preferences['theme']>[] = [
  { value: 'system', label: 'System' },
  { value: 'light', label: 'Light' },
  { value: 'dark', label: 'Dark' },
];

function Section({ title, children }: { title: string; children: ReactNode }): ReactElement {
  return (
    <View style={{ paddingTop: space.sm }}>
      <Text preset="label" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </View>
  );
}

export function Settings(): ReactElement {
  const router = useRouter();
  const { session, profile, preferences } = useMember();
  const translation = useTranslation();
  const change = useProfileChange();
  const chooseTheme = useAction((client, theme: Preferences['theme']) => savePreferences(client, { theme }));
  const unsent = useUnsent();
  const otherRows = useContributions('settings');
  const [exporting, setExporting] = useState(false);
  if (!profile) return <Screen title="Settings" />;

  return (
    <Screen title="Settings">
      {session.status !== 'member' && (
        <Notice
          message={
            session.status === 'expired'
              ? 'Sign in again to keep syncing. Everything you wrote is still here.'
              : 'What you write is only on this device. An account keeps it safe, and brings it to your others.'
          }
        >
          <Button
            label={session.status === 'expired' ? 'Sign in' : 'Sign in or create an account'}
            onPress={() => router.navigate('SignIn')}
          />
        </Notice>
      )}
      <Section title="You">
        <Row
          title="Profile and translation"
          detail={`${profile.displayName} · ${translationNames[translation]}`}
          onPress={() => router.navigate('EditProfile')}
        />
        <Row
          title="Time zone"
          detail={profile.timeZone.replaceAll('_', ' ')}
          onPress={() => router.navigate('TimeZone')}
        />
        <Row title="Progress" onPress={() => router.navigate('Progress')} />
        <Row title="Journal" onPress={() => router.navigate('Journal')} />
        <ReminderField value={profile.reminderTime} onChange={(reminderTime) => change({ reminderTime })} />
      </Section>
      <Section title="Appearance">
        <Stack style={{ paddingTop: space.md }}>
          <ChoicePills label="Theme" choices={THEMES} value={preferences.theme} onChange={chooseTheme.run} />
          <View>
            <Text preset="strong">Text size for reading</Text>
            <ReadingSizeStepper />
          </View>
        </Stack>
        <CheckRow
          title="Hide XP and streaks"
          detail="Your plant still grows."
          checked={profile.hideScores ?? false}
          onChange={(hideScores) => change({ hideScores })}
        />
      </Section>
      <Section title={'email' in session ? session.email : 'Your data'}>
        {'email' in session && (
          <Row
            title="Sync"
            detail={unsent && describeSync(unsent)}
            onPress={() => router.navigate('SyncStatus')}
          />
        )}
        {otherRows.map((Rows, index) => (
          <Rows key={index} />
        ))}
        {session.status === 'member' && (
          <Row title="Change password" onPress={() => router.navigate('ChangePassword')} />
        )}
        <Row title="Export everything" onPress={() => setExporting(true)} />
        <SignOut />
        {session.status === 'member' && (
          <Row title="Delete my account and data" onPress={() => router.navigate('DeleteAccount')} />
        )}
      </Section>
      <Section title="The app">
        <Row title="About" detail={`Version ${version}`} onPress={() => router.navigate('About')} />
        <Row title="Privacy" onPress={() => router.navigate('Privacy')} />
        <Row title="Terms" onPress={() => router.navigate('Terms')} />
      </Section>
      {exporting && (
        <Sheet title="Export everything" onClose={() => setExporting(false)}>
          <Text>
            Your prayers, notes, highlights, conversations and progress, as they are on this device.
          </Text>
          <ExportButtons />
        </Sheet>
      )}
    </Screen>
  );
}
