import { Button, type ButtonProps } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';

export function AddButton(props: ButtonProps & { onClick: () => void }): ReactElement {
  return <Button variant="light" size="xs" leftSection={<IoAdd size={16} aria-hidden />} {...props} />;
}
