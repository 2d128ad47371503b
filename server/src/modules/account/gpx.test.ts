import { expect, it } from 'vitest';
import { formatGpx } from './gpx';

it('starts a new segment after a gap', () => {
  const gpx = formatGpx([
    [59.913, 10.748, Date.parse('2026-05-04T06:00:00Z'), 5, false],
    [60.003, 1e-7, Date.parse('2026-05-04T06:20:00Z'), null, true],
  ]);
  expect(gpx).toContain(`<trk><trkseg>
<trkpt lat="59.9130000" lon="10.7480000"><time>2026-05-04T06:00:00.000Z</time></trkpt>
</trkseg><trkseg>
<trkpt lat="60.0030000" lon="0.0000001"><time>2026-05-04T06:20:00.000Z</time></trkpt>
</trkseg></trk>`);
});
