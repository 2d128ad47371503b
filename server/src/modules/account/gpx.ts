import { toInstant } from '@veilogg/domain/format';
import type { TrackTuple } from '@veilogg/domain/sync';

/** About 1 cm. A fixed count also avoids exponent notation, which GPX does not allow. */
const COORDINATE_DECIMAL_COUNT = 7;

function formatPoint([lat, lng, timestampMs, , isAfterGap]: TrackTuple, index: number): string {
  const segmentBreak = isAfterGap && index > 0 ? '</trkseg><trkseg>\n' : '';
  const attributes = `lat="${lat.toFixed(COORDINATE_DECIMAL_COUNT)}" lon="${lng.toFixed(COORDINATE_DECIMAL_COUNT)}"`;
  return `${segmentBreak}<trkpt ${attributes}><time>${toInstant(timestampMs)}</time></trkpt>`;
}

/** Returns GPX 1.1 with a new segment after each gap. It holds only numbers and times, so nothing needs escaping. */
export function formatGpx(points: TrackTuple[]): string {
  return `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Veilogg" xmlns="http://www.topografix.com/GPX/1/1">
<trk><trkseg>
${points.map(formatPoint).join('\n')}
</trkseg></trk>
</gpx>
`;
}
