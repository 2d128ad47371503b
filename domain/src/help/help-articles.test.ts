import { describe, expect, it } from 'vitest';
import { HELP_ARTICLES } from './help-articles';

function serialiseStructure(articles: object): string {
  return JSON.stringify(articles, (key, value) => (typeof value === 'string' && key !== 'url' ? '' : value));
}

describe('HELP_ARTICLES', () => {
  it('has the same sections, items and links in both languages', () => {
    expect(serialiseStructure(HELP_ARTICLES.nb)).toBe(serialiseStructure(HELP_ARTICLES.en));
  });

  it('has the same numbers in both languages', () => {
    expect(JSON.stringify(HELP_ARTICLES.nb).match(/\d+/g)).toEqual(JSON.stringify(HELP_ARTICLES.en).match(/\d+/g));
  });

  it('claims no official approval', () => {
    expect(JSON.stringify(HELP_ARTICLES)).not.toMatch(/approved|godkjent/i);
  });
});
