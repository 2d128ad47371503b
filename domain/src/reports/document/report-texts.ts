import type { Language, Report, ReportSnapshot } from '../../records';
import { ENGLISH_TEXTS } from './report-texts.en';
import { NORWEGIAN_TEXTS, type ReportTexts } from './report-texts.nb';

export const DEFAULT_REPORT_LANGUAGE: Language = 'nb';

export const REPORT_TEXTS: Record<Language, ReportTexts> = { nb: NORWEGIAN_TEXTS, en: ENGLISH_TEXTS };

/** Also true for a copy of a correction. */
export function isCorrection(snapshot: ReportSnapshot): boolean {
  return snapshot.correctedReference !== null;
}

export function getReportTitle(snapshot: ReportSnapshot): string {
  const texts = REPORT_TEXTS[snapshot.language];
  return isCorrection(snapshot) ? texts.correctionTitle : texts.title;
}

/** The label of a copy's total does not ask for payment. */
export function getTotalLabel({ kind, snapshot, totalNok }: Report, language: Language): string {
  const texts = REPORT_TEXTS[language];
  if (kind === 'copy') return isCorrection(snapshot) ? texts.difference : texts.total;
  if (kind === 'claim') return texts.amountToPay;
  return totalNok < 0 ? texts.differenceToRepay : texts.differenceToPay;
}
