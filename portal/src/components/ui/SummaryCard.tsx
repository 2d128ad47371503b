import type { ReactElement } from 'react';
import classes from './SummaryCard.module.css';

interface Figure {
  label: string;
  value: string;
}

interface SummaryCardProps {
  mainFigure: Figure;
  figures: Figure[];
}

export function SummaryCard({ mainFigure, figures }: SummaryCardProps): ReactElement {
  return (
    <dl className={classes.card}>
      {[mainFigure, ...figures].map((figure) => (
        <div key={figure.label} className={figure === mainFigure ? classes.main : undefined}>
          <dt>{figure.label}</dt>
          <dd>{figure.value}</dd>
        </div>
      ))}
    </dl>
  );
}
