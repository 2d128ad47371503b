import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import logoUrl from '../../theme/logo.png';

export function Wordmark({ nameClassName }: { nameClassName?: string }): ReactElement {
  return (
    <Group gap={10} wrap="nowrap">
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text className={nameClassName} fz={20} fw={800} lts="-0.02em" c="bright">
        Veilogg
      </Text>
    </Group>
  );
}
