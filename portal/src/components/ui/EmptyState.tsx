import { Group, Stack, Text } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';

interface EmptyStateProps {
  icon: IconType;
  tone?: Tone;
  title: string;
  description: string;
  /** The actions that lead out of the state. */
  children?: ReactNode;
}

export function EmptyState({ icon, tone, title, description, children }: EmptyStateProps): ReactElement {
  return (
    <Stack align="center" gap={6} px="lg" py={56} ta="center">
      <IconTile icon={icon} tone={tone} sizePx={56} />
      <Text fw={700} size="lg" mt="xs">
        {title}
      </Text>
      <Text c="dimmed" size="sm" maw={420} textWrap="balance">
        {description}
      </Text>
      {children && (
        <Group mt="sm" gap="sm">
          {children}
        </Group>
      )}
    </Stack>
  );
}
