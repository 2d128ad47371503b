import { Box } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';
import type { Tone } from '../../theme/tokens';
import classes from './ui.module.css';

interface IconTileProps {
  icon: IconType;
  tone?: Tone;
  sizePx?: number;
}

export function IconTile({ icon: Icon, tone = 'info', sizePx = 36 }: IconTileProps): ReactElement {
  return (
    <Box className={classes.iconTile} data-tone={tone} w={sizePx} h={sizePx} aria-hidden>
      <Icon size={sizePx / 2} />
    </Box>
  );
}
