import type { PropsWithChildren, ReactElement } from 'react';
import type { Tone } from '../../theme/tokens';
import classes from './ui.module.css';

export function Badge({ tone, children }: PropsWithChildren<{ tone: Tone }>): ReactElement {
  return (
    <span className={classes.badge} data-tone={tone}>
      {children}
    </span>
  );
}
