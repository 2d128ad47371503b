import Papa from 'papaparse';
import { describe, expect, it } from 'vitest';
import { buildRecipient, buildTrip, createTestId } from '../../../test/builders';
import { buildClaim, buildCorrection, buildReportSource, deliverReport } from '../../../test/report-builders';
import type { Report, Trip } from '../../records';
import { generateCopy } from '../generate-report';
import { renderReportCsv } from './report-csv';

function parseRows(report: Report) {
  return Papa.parse<Record<string, string>>(renderReportCsv(report, Papa.unparse), {
    header: true,
    delimiter: ';',
    skipEmptyLines: true,
  }).data;
}

function parseTripRow(overrides: Partial<Trip>) {
  return parseRows(buildClaim(buildReportSource({ trips: [buildTrip(overrides)] })))[0];
}

describe('renderReportCsv', () => {
  it('writes a byte order mark, semicolons and CRLF', () => {
    expect(renderReportCsv(buildClaim(), Papa.unparse)).toMatch(/^\ufeffType;Tur;.*\r\nTur;1;.*\r\nSum;.*\r\n$/);
  });

  it('writes Norwegian dates, Oslo times and decimal commas without grouping', () => {
    expect(parseTripRow({ distanceKm: 1000 })).toMatchObject({
      Dato: '04.05.2026',
      Klokkeslett: '08:00',
      Km: '1000,0',
      Trekkfritt: '3500,00',
      Trekkpliktig: '980,00',
      'Beløp (kr)': '4480,00',
    });
  });

  it.each(['Møte; "Ås"\nandre linje', '<img src=x>', 'Kárášjohka'])('keeps the text %j', (purpose) => {
    expect(parseTripRow({ purpose })?.Formål).toBe(purpose);
  });

  it.each(['=1+1', '+47 12345678', '-2+3', '@SUM(A1)', '\t=1+1'])('neutralises the formula %j', (purpose) => {
    expect(parseTripRow({ purpose })?.Formål).toBe(`'${purpose}`);
  });

  it('keeps a negative amount a number', () => {
    const source = buildReportSource();
    const claim = buildClaim(source);

    const [row] = parseRows(buildCorrection({ ...deliverReport(source, claim), trips: [] }, claim));

    expect(row).toMatchObject({ Endring: 'Utgår', Km: '-10,0', 'Ferje-km': '0,0', 'Beløp (kr)': '-44,80' });
  });

  it('marks every row of a copy', () => {
    const rows = parseRows(generateCopy(buildClaim(), buildRecipient(), createTestId()));

    expect(rows.map((row) => row.Referanse?.endsWith('(Kopi – skal ikke utbetales)'))).toEqual([true, true]);
  });
});
