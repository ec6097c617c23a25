import Check from 'lucide-react-native/icons/check';
import Circle from 'lucide-react-native/icons/circle';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactElement, ReactNode } from 'react';
import { Icon } from './icon';
import { Row } from './row';
import { Inline, Stack } from './stack';
import { Text } from './text';
import { space, TOUCH_TARGET, useTheme } from './theme';
import { Touchable } from './touchable';

export interface Choice<Value> {
  value: Value;
  label: string;
  /** Shown beneath the label in a `ChoiceList`. */
  detail?: ReactNode;
}

interface ChoicesProps<Value> {
  label: string;
  hideLabel?: boolean;
  choices: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
}

function ChoiceGroup<Value>(props: ChoicesProps<Value> & { pills: boolean }): ReactElement {
  const { label, hideLabel, choices, value, onChange, pills } = props;
  const theme = useTheme();
  const Group = pills ? Inline : Stack;
  return (
    <Stack gap="sm">
      {!hideLabel && <Text preset="strong">{label}</Text>}
      <Group role="radiogroup" aria-label={label} gap="sm" style={pills && { flexWrap: 'wrap' }}>
        {choices.map((choice) => {
          const chosen = choice.value === value;
          return (
            <Touchable
              key={choice.label}
              role="radio"
              aria-checked={chosen}
              onPress={() => onChange(choice.value)}
              style={[
                {
                  flexDirection: 'row',
                  alignItems: 'center',
                  paddingHorizontal: space.lg,
                  borderWidth: 1,
                  maxWidth: '100%',
                },
                {
                  borderColor: chosen ? theme.moss : theme.outline,
                  backgroundColor: chosen ? theme.wash : theme.card,
                },
                pills
                  ? { gap: space.xs, borderRadius: TOUCH_TARGET / 2 }
                  : { gap: space.md, borderRadius: space.lg, paddingVertical: space.md },
              ]}
            >
              {pills && chosen && <Icon glyph={Check} colour="moss" size={16} />}
              {!pills && <Icon glyph={chosen ? CircleDot : Circle} colour={chosen ? 'moss' : 'outline'} />}
              <Stack gap="xs" style={pills ? { flexShrink: 1 } : { flex: 1 }}>
                <Text preset={chosen || choice.detail ? 'strong' : 'body'}>{choice.label}</Text>
                {!pills &&
                  (typeof choice.detail === 'string' ? (
                    <Text preset="caption">{choice.detail}</Text>
                  ) : (
                    choice.detail
                  ))}
              </Stack>
            </Touchable>
          );
        })}
      </Group>
    </Stack>
  );
}

/** One of a few short choices, side by side. */
export function ChoicePills<Value>(props: ChoicesProps<Value>): ReactElement {
  return <ChoiceGroup {...props} pills />;
}

/** One of a few choices that need a line each. */
export function ChoiceList<Value>(props: ChoicesProps<Value>): ReactElement {
  return <ChoiceGroup {...props} pills={false} />;
}

interface CheckRowProps {
  title: string;
  detail?: string;
  checked: boolean;
  onChange(checked: boolean): void;
}

export function CheckRow({ checked, onChange, ...text }: CheckRowProps): ReactElement {
  return (
    <Row
      {...text}
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <Icon glyph={checked ? SquareCheck : Square} colour={checked ? 'moss' : 'outline'} size={26} />
      }
    />
  );
}
