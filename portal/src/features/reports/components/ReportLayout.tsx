import { Stack } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import { ReportHistory } from './ReportHistory';
import classes from './ReportLayout.module.css';

/** A report's content, beside its controls and the list of past reports. */
export function ReportLayout({ controls, children }: { controls: ReactNode; children: ReactNode }): ReactElement {
  return (
    <div className={classes.layout}>
      <Stack className={classes.controls}>{controls}</Stack>
      <Stack className={classes.preview}>{children}</Stack>
      <div className={classes.history}>
        <ReportHistory />
      </div>
    </div>
  );
}
