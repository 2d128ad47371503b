import { ActionIcon, Tooltip } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

interface IconButtonProps {
  icon: IconType;
  label: string;
  onClick: () => void;
}

export function IconButton({ icon: Icon, label, onClick }: IconButtonProps): ReactElement {
  return (
    <Tooltip label={label}>
      <ActionIcon variant="subtle" color="gray" size={34} aria-label={label} onClick={onClick}>
        <Icon size={18} aria-hidden />
      </ActionIcon>
    </Tooltip>
  );
}
