import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useTheme } from './theme';

export function ProgressBar({ label, fraction }: { label: string; fraction: number }): ReactElement {
  const theme = useTheme();
  const percent = Math.round(fraction * 100);
  return (
    <View
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={{ height: 4, borderRadius: 2, backgroundColor: theme.hairline, alignSelf: 'stretch' }}
    >
      <View style={{ width: `${percent}%`, height: 4, borderRadius: 2, backgroundColor: theme.moss }} />
    </View>
  );
}
