import { BUNDLED_RATE } from '@veilogg/domain/allowance';
import { expect, it } from 'vitest';
import { parseRateArguments } from './rate-arguments';

it('takes an omitted amount from the row that is valid on the same date', () => {
  const rate = parseRateArguments(['--valid-from', '2027-01-01', '--per-km', '5,30'], [BUNDLED_RATE]);
  expect(rate).toMatchObject({ validFrom: '2027-01-01', perKmNok: 5.3, taxFreePerKmNok: 3.5 });
});

it.each([
  ['--per-km 5.30', 'Pass --valid-from with a date'],
  ['--valid-from 2027-01-01 --per-km 530', '--per-km "530": Enter a number from 0 to 100.'],
  ['--valid-from 2027-01-01 --per-km 5.300', '--per-km "5.300": The separator could mean'],
  ['--valid-from 2027-01-01 --km 5', 'Expected only these options'],
])('refuses %s', (commandLine, expectedMessage) => {
  expect(() => parseRateArguments(commandLine.split(' '), [BUNDLED_RATE])).toThrow(expectedMessage);
});
