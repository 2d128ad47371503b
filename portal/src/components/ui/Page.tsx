import { Anchor, Box, Group, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { IoChevronForward } from 'react-icons/io5';
import { Link } from 'react-router';

interface PageProps {
  title: string;
  description?: string;
  parentLink?: { to: string; label: string };
  actions?: ReactNode;
  maxWidthPx?: number;
  children: ReactNode;
}

export function Page({ title, description, parentLink, actions, maxWidthPx, children }: PageProps): ReactElement {
  useDocumentTitle(`${title} · Veilogg`);
  return (
    <Stack maw={maxWidthPx}>
      <Group justify="space-between" align="flex-start" mb={4}>
        <Box miw={0}>
          <Group gap={6}>
            {parentLink && (
              <Anchor component={Link} to={parentLink.to} c="dimmed" fz="h1" fw={700} lh={1.2}>
                {parentLink.label} <IoChevronForward size={20} aria-hidden />
              </Anchor>
            )}
            <Title>{title}</Title>
          </Group>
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
