import { Box, Button, Group, Stack, Textarea, TextInput } from '@mantine/core';
import type { UseFormReturnType } from '@mantine/form';
import { createContext, use, type ReactElement, type ReactNode } from 'react';
import type { Finding } from '../server/contract';
import { usePassage } from '../server/queries';
import { IconButton } from '../ui/icon-button';
import { PassageText } from '../ui/passage-text';

export type Form = UseFormReturnType<Record<string, unknown>>;

interface Editing {
  form: Form;
  findings: Finding[];
  /** Until an editor tries to publish, an empty field is not yet a mistake. */
  triedToPublish: boolean;
}

export const EditingContext = createContext<Editing | null>(null);

export function useEditing(): Editing {
  const editing = use(EditingContext);
  if (!editing) throw new Error('A field needs a piece’s form around it.');
  return editing;
}

export function useFindings(path: string, isEmpty: boolean): { error?: string; advice?: string } {
  const { findings, triedToPublish } = useEditing();
  const here = findings.filter((finding) => finding.path.join('.') === path);
  const say = (blocking: boolean): string | undefined =>
    here
      .filter((finding) => finding.blocking === blocking)
      .map(({ message }) => message)
      .join(' ') || undefined;
  return { error: isEmpty && !triedToPublish ? undefined : say(true), advice: say(false) };
}

/** The findings on a list, or on anything else that has no input of its own. */
export function Findings({ path, isEmpty = false }: { path: string; isEmpty?: boolean }): ReactElement {
  const { error, advice } = useFindings(path, isEmpty);
  return (
    <>
      {error && (
        <Box c="var(--clay)" fz="sm" data-fault tabIndex={-1}>
          {error}
        </Box>
      )}
      {advice && (
        <Box c="var(--gold)" fz="sm">
          Suggestion: {advice}
        </Box>
      )}
    </>
  );
}

interface FieldProps {
  path: string;
  label: string;
  placeholder?: string;
  /** Makes it a field of several lines, set in the reading typeface. */
  rows?: number;
}

export function Field({ path, rows, ...props }: FieldProps): ReactElement {
  const input = useEditing().form.getInputProps(path);
  const { error, advice } = useFindings(path, input.value === '');
  const shared = {
    ...props,
    ...input,
    error,
    description: advice && `Suggestion: ${advice}`,
    descriptionProps: { c: 'var(--gold)', mt: 6 },
    inputWrapperOrder: ['label', 'input', 'error', 'description'] as (
      'label' | 'input' | 'error' | 'description'
    )[],
  };
  return rows ? (
    <Textarea {...shared} className="prose-field" autosize minRows={rows} />
  ) : (
    <TextInput {...shared} />
  );
}

export function ReferenceField(props: Omit<FieldProps, 'rows'>): ReactElement {
  const passage = usePassage(useEditing().form.getInputProps(props.path).value as string);
  return (
    <Stack gap={8}>
      <Field placeholder="Such as John 15:1-8" {...props} />
      {passage && (
        <Box
          className="wash"
          mah={168}
          style={{ overflowY: 'auto' }}
          role="group"
          aria-label={`Text of ${passage.reference}`}
          tabIndex={0}
        >
          <div className="label">{passage.reference} · KJV</div>
          <PassageText passage={passage} />
        </Box>
      )}
    </Stack>
  );
}

export function Removable({
  name,
  onRemove,
  children,
}: {
  name: string;
  onRemove: () => void;
  children: ReactNode;
}): ReactElement {
  return (
    <Group gap={4} wrap="nowrap" align="flex-start">
      <Box flex={1} miw={0}>
        {children}
      </Box>
      <Box mt={28}>
        <IconButton icon="remove" label={`Remove ${name}`} onClick={onRemove} />
      </Box>
    </Group>
  );
}

export function ReferenceList({ references }: { references: string[] }): ReactElement {
  const { form } = useEditing();
  return (
    <Stack gap="sm">
      {references.map((_, index) => (
        <Removable
          key={index}
          name={`reference ${index + 1}`}
          onRemove={() => form.removeListItem('references', index)}
        >
          <ReferenceField path={`references.${index}`} label={`Reference ${index + 1}`} />
        </Removable>
      ))}
      <Findings path="references" isEmpty={references.length === 0} />
      <Group>
        <Button variant="default" size="sm" onClick={() => form.insertListItem('references', '')}>
          Add a reference
        </Button>
      </Group>
    </Stack>
  );
}
