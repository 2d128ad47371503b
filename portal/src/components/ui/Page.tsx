import { Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

interface PageProps {
  title: string;
  description?: string;
  actions?: ReactNode;
  maxWidthPx?: number;
  children: ReactNode;
}

export function Page({ title, description, actions, maxWidthPx = 1400, children }: PageProps): ReactElement {
  useDocumentTitle(`${title} · Veilogg`);
  return (
    <Stack maw={maxWidthPx} mx="auto">
      <Group justify="space-between" align="flex-start" mb={4}>
        <Box miw={0}>
          <Title>{title}</Title>
          {description && (
            <Text c="dimmed" size="sm" mt={4}>
              {description}
            </Text>
          )}
        </Box>
        {actions && <Group gap="sm">{actions}</Group>}
      </Group>
      {children}
    </Stack>
  );
}
