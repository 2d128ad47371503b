import { describe, expect, it } from 'vitest';
import { parseScreenshotOptions } from './options';

describe('parseScreenshotOptions', () => {
  it('defaults to every scene in both colour schemes', () => {
    expect(parseScreenshotOptions([])).toMatchObject({ sceneFilters: [], colorSchemes: ['light', 'dark'] });
  });

  it('combines each language with each size', () => {
    expect(parseScreenshotOptions(['--language', 'nb,en', '--size', '360x640']).variants).toEqual([
      { language: 'nb', viewport: { width: 360, height: 640 } },
      { language: 'en', viewport: { width: 360, height: 640 } },
    ]);
  });

  it.each([
    ['--language', 'sv', '--language takes nb, en; received "sv".'],
    ['--size', '360', '--size takes WIDTHxHEIGHT, such as 360x640; received "360".'],
  ])('rejects %s %s', (option, value, expectedMessage) => {
    expect(() => parseScreenshotOptions([option, value])).toThrow(expectedMessage);
  });
});
