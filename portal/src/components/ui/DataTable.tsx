import type { ComponentProps, ReactElement } from 'react';
import classes from './DataTable.module.css';

/**
 * A dense table. A cell can be `data-numeric` (right-aligned), `data-truncate` (one line with an ellipsis) or
 * `data-optional` (hidden in a narrow container).
 */
export function DataTable(props: ComponentProps<'table'> & { 'aria-label': string }): ReactElement {
  return (
    <div className={classes.frame}>
      <table className={classes.table} {...props} />
    </div>
  );
}
