import { Anchor, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { Link } from 'react-router';

export function AuthLink({ question, label, to }: { question: string; label: string; to: string }): ReactElement {
  return (
    <Text size="sm" c="dimmed" ta="center">
      {question}{' '}
      <Anchor component={Link} to={to} fw={600}>
        {label}
      </Anchor>
    </Text>
  );
}
