import { Box, type BoxProps } from '@mantine/core';
import type { PropsWithChildren, ReactElement } from 'react';
import classes from './ui.module.css';

export function Card(props: PropsWithChildren<BoxProps>): ReactElement {
  return <Box className={classes.card} {...props} />;
}
