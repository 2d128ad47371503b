import { Button, Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ErrorBanner } from '../../../components/ui/ErrorBanner';
import type { Editor } from '../../../hooks/use-editor';

interface AuthFormProps<Values> {
  editor: Editor<Values>;
  submitLabel: string;
  children: ReactNode;
}

export function AuthForm<Values>({ editor, submitLabel, children }: AuthFormProps<Values>): ReactElement {
  return (
    <form noValidate onSubmit={editor.submitForm}>
      <Stack>
        {children}
        <ErrorBanner error={editor.saveError} />
        <Button type="submit" size="md" mt={4} loading={editor.isSaving}>
          {submitLabel}
        </Button>
      </Stack>
    </form>
  );
}
