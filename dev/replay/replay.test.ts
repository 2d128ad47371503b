import { toInstant } from '@veilogg/domain/format';
import { Drive, DRIVE_START, movePosition } from '@veilogg/domain/test/drives';
import { spawnSync } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, describe, expect, it } from 'vitest';
import { readTollPointFile } from './read-toll-point-file';
import { readTrackFile } from './read-track-file';

const HEADER = 'timestamp,lat,lng,accuracy_m,speed_mps';
const directory = mkdtempSync(join(tmpdir(), 'veilogg-replay-'));

afterAll(() => rmSync(directory, { recursive: true }));

function writeInputFile(fileName: string, content: string): string {
  writeFileSync(join(directory, fileName), content);
  return join(directory, fileName);
}

function runReplay(...replayArguments: string[]) {
  const commandArguments = ['--import', 'tsx', join(__dirname, 'main.ts'), ...replayArguments];
  return spawnSync(process.execPath, commandArguments, {
    env: { ...process.env, INIT_CWD: directory },
    encoding: 'utf8',
  });
}

describe('the command', () => {
  it('prints the distance, gaps, visits and suggestions of a track as one JSON line', () => {
    const { fixes } = new Drive({ intervalS: 10 }).drive(2000).stand(6).drive(1000).loseSignal(3, 3000).drive(1000);
    writeInputFile(
      'drive.csv',
      [HEADER, ...fixes.map((fix) => `${toInstant(fix.timestampMs)},${fix.lat},${fix.lng},,`)].join('\n'),
    );
    writeInputFile(
      'tolls.json',
      JSON.stringify([{ id: 't1', name: 'Ring 1 Nord', ...movePosition(DRIVE_START, 900), radiusM: 60, kind: 'toll' }]),
    );

    expect(JSON.parse(runReplay('--toll-points', 'tolls.json', 'drive.csv').stdout)).toEqual({
      file: 'drive.csv',
      distanceM: 7000,
      gapCount: 1,
      visitCount: 1,
      suggestions: [{ kind: 'toll', tollPointId: 't1', label: 'Ring 1 Nord' }],
    });
  });

  it('reports an unreadable file and continues with the next', () => {
    writeInputFile('empty.csv', HEADER);

    expect(runReplay('missing.csv', 'empty.csv')).toMatchObject({
      status: 1,
      stderr: expect.stringContaining('missing.csv: ENOENT'),
      stdout: '{"file":"empty.csv","distanceM":0,"gapCount":0,"visitCount":0,"suggestions":[]}\n',
    });
  });
});

describe('readTrackFile', () => {
  it.each([
    ['plain CSV', `${HEADER}\n1970-01-01T00:00:01.000Z,59.9,10.7,4.5,\n`],
    [
      'a Norwegian spreadsheet export',
      '\uFEFFTimestamp;Lat;Lng;Accuracy_m\r\n1970-01-01T01:00:01+01:00;59,9;10,7;4,5\r\n;;;\r\n',
    ],
  ])('reads %s', (_name, content) => {
    expect(readTrackFile(writeInputFile('track.csv', content))).toEqual([
      { lat: 59.9, lng: 10.7, timestampMs: 1000, accuracyM: 4.5 },
    ]);
  });

  it.each([
    ['time,lat,lon', 'the header lacks the columns timestamp, lng'],
    [`${HEADER}\n2026-05-04T06:00:00Z,north,10.7,,`, 'row 1: lat "north" is not a number'],
    [`${HEADER}\n2026-05-04T06:00:00,59.9,10.7,,`, 'is not an ISO 8601 time with an offset'],
  ])('rejects %j', (content, expectedMessage) => {
    expect(() => readTrackFile(writeInputFile('track.csv', content))).toThrow(expectedMessage);
  });

  it('skips a row whose position is unknown', () => {
    expect(readTrackFile(writeInputFile('track.csv', `${HEADER}\n2026-05-04T06:00:00Z,,,,`))).toEqual([]);
  });
});

it('readTollPointFile names the index of an incomplete toll point', () => {
  expect(() => readTollPointFile(writeInputFile('tolls.json', '[{"id": "t1"}]'))).toThrow('at index 0');
});
