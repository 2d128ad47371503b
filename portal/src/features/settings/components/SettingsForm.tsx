import { Button, Group, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import type { Editor } from '../../../hooks/use-editor';

interface SettingsFormProps<Values> {
  editor: Editor<Values>;
  submitLabel: string;
  children: ReactNode;
}

export function SettingsForm<Values>({ editor, submitLabel, children }: SettingsFormProps<Values>): ReactElement {
  return (
    <form noValidate onSubmit={editor.submitForm}>
      <Stack>
        {children}
        <ErrorBanner error={editor.saveError} onRetry={editor.submitForm} />
        <Group justify="flex-end">
          <Button type="submit" loading={editor.isSaving}>
            {submitLabel}
          </Button>
        </Group>
      </Stack>
    </form>
  );
}
