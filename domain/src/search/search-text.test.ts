import { describe, expect, it } from 'vitest';
import { matchesSearch, toSearchWords } from './search-text';

describe('toSearchWords', () => {
  it.each([
    ['ØSTRE Åsvei', ['ostre', 'asvei']],
    ['Bærum', ['baerum']],
    ['Bygdøy alle\u0301', ['bygdoy', 'alle']],
    ['Kárášjohka Iŋggá', ['karasjohka', 'ingga']],
    ['St. Olav’s gate', ['st', 'olavs', 'gate']],
    ['"a" & !b:* | (c)\0', ['a', 'b', 'c']],
    ['  ', []],
  ])('converts %j to %j', (text, expectedWords) => {
    expect(toSearchWords(text)).toEqual(expectedWords);
  });
});

describe('matchesSearch', () => {
  it('matches words in any order across texts', () => {
    expect(matchesSearch('mote ostre', ['Østre vei 1', 'Kundemøte'])).toBe(true);
  });

  it('requires every word', () => {
    expect(matchesSearch('ostre bergen', ['Østre vei 1, Oslo'])).toBe(false);
  });

  it('matches everything with a blank query', () => {
    expect(matchesSearch(' ', [])).toBe(true);
  });
});
