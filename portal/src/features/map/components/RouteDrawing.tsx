import { projectRoute } from '@veilogg/domain/track';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DOT_STYLES, listDots, type Route } from '../route-layers';

const VIEWPORT = { width: 440, height: 200, padding: 24 };

export function RouteDrawing({ points, markers }: Route): ReactElement {
  const { t } = useTranslation('map');
  const { paths, projectPosition } = projectRoute(points, VIEWPORT, markers);
  return (
    <svg
      role="img"
      aria-label={t('label')}
      viewBox={`0 0 ${VIEWPORT.width} ${VIEWPORT.height}`}
      width="100%"
      height="100%"
    >
      <g fill="none" stroke="var(--color-primary)" strokeWidth={4} strokeLinecap="round" strokeLinejoin="round">
        {paths.map(({ isGap, pathData }, index) => (
          <path key={index} d={pathData} strokeDasharray={isGap ? '2 8' : undefined} />
        ))}
      </g>
      {listDots({ points, markers }).map(({ role, position }, index) => {
        const { x, y } = projectPosition(position);
        const { fill, stroke } = DOT_STYLES[role];
        return (
          <circle
            key={index}
            cx={x}
            cy={y}
            r={6.5}
            strokeWidth={3}
            fill={`var(--color-${fill})`}
            stroke={`var(--color-${stroke})`}
          />
        );
      })}
    </svg>
  );
}
