import { describe, expect, it } from 'vitest';
import { buildProfile, buildRecipient, createTestId } from '../../../test/builders';
import { buildClaim, buildReportSource } from '../../../test/report-builders';
import { generateCopy } from '../generate-report';
import { getReportFileName } from './report-files';
import { composeReportMail } from './report-mail';

function buildClaimOf(displayName: string) {
  return buildClaim(buildReportSource({ profile: buildProfile({ displayName }) }));
}

describe('composeReportMail', () => {
  it('states the period, the distance and the amount', () => {
    expect(composeReportMail(buildClaim()).text).toContain(
      'Periode: mai 2026\nKjørelengde: 10,0\u00a0km\nTil utbetaling: kr\u00a044,80',
    );
  });

  it('keeps the subject on one line', () => {
    expect(composeReportMail(buildClaimOf('Test\r\nSjåfør')).subject).toBe(
      'Kjørebok og reiseregning, mai 2026 – Test Sjåfør',
    );
  });

  it('marks a copy in the subject', () => {
    expect(composeReportMail(generateCopy(buildClaim(), buildRecipient(), createTestId())).subject).toMatch(/^Kopi: /);
  });
});

describe('getReportFileName', () => {
  it.each([
    ['Test Sjåfør', 'Test-Sjafor'],
    ['../Máŋga "Ærlig"\n', 'Manga-Aerlig'],
  ])('writes the name %j as %s', (displayName, expectedSlug) => {
    const claim = buildClaimOf(displayName);

    expect(getReportFileName(claim, 'pdf')).toBe(`Kjorebok_${claim.reference}_${expectedSlug}.pdf`);
  });
});
