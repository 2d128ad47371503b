import { Group, Kbd, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import classes from './TripTable.module.css';

export function ShortcutHints(): ReactElement {
  const { t } = useTranslation('logbook');
  const hints = [
    { keys: '↑ ↓', action: t('shortcuts.move') },
    { keys: 'Enter', action: t('shortcuts.save') },
    { keys: t('shortcuts.spaceKey'), action: t('shortcuts.toggle') },
    { keys: 'Esc', action: t('shortcuts.cancel') },
    { keys: 'N', action: t('shortcuts.add') },
  ];
  return (
    <Group className={classes.shortcuts} gap="lg" justify="center">
      {hints.map(({ keys, action }) => (
        <Text key={keys} size="xs" c="dimmed">
          <Kbd size="xs">{keys}</Kbd> {action}
        </Text>
      ))}
    </Group>
  );
}
