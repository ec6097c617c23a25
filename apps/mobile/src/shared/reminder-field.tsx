import type { ReactElement } from 'react';
import { ChoicePills } from '../ui/choices';

const TIMES = ['07:00', '12:30', '20:00'];

interface ReminderFieldProps {
  value: string | null;
  onChange(time: string | null): void;
}

export function ReminderField(props: ReminderFieldProps): ReactElement {
  const choices = [
    { value: null, label: 'No reminder' },
    ...TIMES.map((time) => ({ value: time, label: time })),
  ];
  return <ChoicePills label="A daily reminder" choices={choices} {...props} />;
}
