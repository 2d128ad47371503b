import { describe, expect, it } from 'vitest';
import { buildRecipient, buildTrip, createTestId } from '../../../test/builders';
import { buildClaim, buildMayTrips, buildReportSource } from '../../../test/report-builders';
import { buildLongFieldSource, buildVisits } from '../../../test/sample-reports';
import type { Report, Trip } from '../../records';
import { listReceiptVouchers } from '../document/numbered-lines';
import { generateCopy } from '../generate-report';
import { renderReportHtml } from './report-html';

function renderPageTexts(report: Report) {
  const pages = renderReportHtml(report, new Map()).split('<section>').slice(1);
  return pages.map((page) => page.replace(/(<[^>]+>|\s)+/g, ' '));
}

function renderTripText(overrides: Partial<Trip>) {
  return renderPageTexts(buildClaim(buildReportSource({ trips: [buildTrip(overrides)] }))).join('');
}

describe('renderReportHtml', () => {
  it.each([
    ['name and address', 'Arbeidstaker Test Sjåfør Storgata 1, 0155 Oslo'],
    ['signature', 'Signert elektronisk 01.06.2026 09:30: Test Sjåfør driver@example.com'],
    ['date and times', '04.05.2026 08:00–08:20'],
    ['route', 'Fra: Storgata 1, Oslo Via: Trondheimsveien 1, Oslo (08:05, 12 min) Til: Maridalsveien 600, Oslo'],
    ['reason for a detour', 'Merknad til ruten: Stengt vei'],
    ['purpose', 'Kundemøte'],
    ['passengers', 'Passasjer En 10,0 km × 1,00'],
    ['total distance', 'Kjørelengde 10,0 km'],
  ])('states the %s', (_name, expectedText) => {
    expect(
      renderTripText({
        visits: buildVisits(1),
        routeNote: 'Stengt vei',
        passengerCount: 1,
        passengerNames: ['Passasjer En'],
      }),
    ).toContain(expectedText);
  });

  it.each<[Partial<Trip>, string]>([
    [
      { gpsDistanceKm: 10, distanceKm: 12, distanceOverrideReason: 'Tunnel' },
      'Målt med GPS 10,0 km. Endret til 12,0 km: Tunnel',
    ],
    [{ gpsDistanceKm: 15, ferryKm: 5 }, 'Målt med GPS 15,0 km, 5,0 km ferje trukket fra'],
    [{ gpsDistanceKm: null }, 'Ført manuelt'],
    [{ endedAt: '2026-05-05T06:00:00.000Z' }, '04.05.2026 08:00 – 05.05.2026 08:00'],
  ])('explains a trip with %j', (overrides, expectedText) => {
    expect(renderTripText(overrides)).toContain(expectedText);
  });

  it('escapes markup in a purpose', () => {
    expect(renderTripText({ purpose: '<img src=x>' })).toContain('&lt;img src=x&gt;');
  });

  it('continues a trip with 200 visits on further pages', () => {
    expect(renderTripText({ visits: buildVisits(200) }).match(/Via:/g)).toHaveLength(200);
  });

  it('keeps a six-digit key figure on one line', () => {
    const claim = buildClaim(buildReportSource({ trips: buildMayTrips(50, { distanceKm: 2000 }) }));

    const [firstPageText] = renderPageTexts({ ...claim, snapshot: { ...claim.snapshot, language: 'en' } });

    expect(firstPageText).toContain('Tax-free NOK 350,000.00');
  });

  it('inlines a receipt under its voucher number', () => {
    const claim = buildClaim(buildLongFieldSource(1));
    const images = new Map(listReceiptVouchers(claim.snapshot).map((voucher) => [voucher.receiptUri, '/9j/']));

    expect(renderReportHtml(claim, images)).toContain('<img alt="Bilag 2" src="data:image/jpeg;base64,/9j/">');
  });
});

describe('pages of a 60-trip report', () => {
  const claim = buildClaim(buildReportSource({ trips: buildMayTrips(60) }));

  it('repeats the table head and numbers each page', () => {
    const pageLabels = renderPageTexts(claim).map((text) => /Reiserute Formål.*(Side \d av \d)/.exec(text)?.[1]);

    expect(pageLabels).toEqual(['Side 1 av 5', 'Side 2 av 5', 'Side 3 av 5', 'Side 4 av 5', 'Side 5 av 5']);
  });

  it('marks each page of a copy', () => {
    const pageTexts = renderPageTexts(generateCopy(claim, buildRecipient(), createTestId()));

    expect(pageTexts.filter((text) => text.includes('Kopi – skal ikke utbetales'))).toHaveLength(5);
  });
});
