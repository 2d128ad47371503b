import { Box, Group, Text } from '@mantine/core';
import type { PropsWithChildren, ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../../theme/tokens';
import { IconTile } from './IconTile';
import classes from './ui.module.css';

interface ListRowProps {
  icon: IconType;
  tone?: Tone;
  title: ReactNode;
  description?: ReactNode;
  /** Values and actions at the end of the row. */
  children?: ReactNode;
}

export function List({ children }: PropsWithChildren): ReactElement {
  return <ul className={classes.list}>{children}</ul>;
}

export function ListRow({ icon, tone, title, description, children }: ListRowProps): ReactElement {
  return (
    <li className={classes.listRow}>
      <IconTile icon={icon} tone={tone} />
      <Box flex={1} miw={0}>
        <Text size="sm" fw={600}>
          {title}
        </Text>
        {description && (
          <Text size="xs" c="dimmed">
            {description}
          </Text>
        )}
      </Box>
      <Group gap={6} wrap="nowrap">
        {children}
      </Group>
    </li>
  );
}
