import type { Report } from '../../records';
import { isCorrection, REPORT_TEXTS } from './report-texts';

export const REPORT_FILE_FORMATS = ['pdf', 'csv'] as const;
export type ReportFileFormat = (typeof REPORT_FILE_FORMATS)[number];

export const REPORT_MEDIA_TYPES = { pdf: 'application/pdf', csv: 'text/csv' } as const;

/** The Norwegian and Sámi letters that Unicode does not decompose. */
const TRANSLITERATIONS: Record<string, string> = {
  æ: 'ae',
  Æ: 'Ae',
  ø: 'o',
  Ø: 'O',
  đ: 'd',
  Đ: 'D',
  ŋ: 'n',
  Ŋ: 'N',
  ŧ: 't',
  Ŧ: 'T',
};

function toAsciiSlug(text: string): string {
  const letters = [...text.normalize('NFD').replace(/\p{M}/gu, '')].map((letter) => TRANSLITERATIONS[letter] ?? letter);
  return (letters.join('').match(/[A-Za-z\d]+/g) ?? []).join('-');
}

/** Returns an ASCII name such as `Kjorebok_2026-05-3F9A1C_Test-Sjafor.pdf`, which sorts by period. */
export function getReportFileName({ kind, snapshot }: Report, format: ReportFileFormat): string {
  const texts = REPORT_TEXTS[snapshot.language];
  const parts = [
    isCorrection(snapshot) ? texts.correctionFileName : texts.fileName,
    snapshot.reference,
    snapshot.claimant.name,
    kind === 'copy' ? texts.copy : '',
  ];
  return `${parts.map(toAsciiSlug).filter(Boolean).join('_')}.${format}`;
}
