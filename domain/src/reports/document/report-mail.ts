import { formatKm, formatNok, formatPeriod, normaliseLine } from '../../format';
import type { Report } from '../../records';
import { getReportPeriod } from '../report-state';
import { getReportTitle, getTotalLabel, isCorrection, REPORT_TEXTS } from './report-texts';

interface ReportMail {
  subject: string;
  /** Plain text. */
  text: string;
}

export function composeReportMail(report: Report): ReportMail {
  const { snapshot } = report;
  const { language } = snapshot;
  const texts = REPORT_TEXTS[language];
  const claimantName = normaliseLine(snapshot.claimant.name);
  const period = formatPeriod(getReportPeriod(report), language);
  const subject = `${getReportTitle(snapshot)}, ${period} – ${claimantName}`;
  const facts = [
    `${texts.period}: ${period}`,
    `${isCorrection(snapshot) ? texts.distanceChange : texts.distance}: ${formatKm(report.totalKm, language)}`,
    `${getTotalLabel(report, language)}: ${formatNok(report.totalNok, language)}`,
    `${texts.reference}: ${snapshot.reference}`,
    ...(isCorrection(snapshot) ? [`${texts.corrects}: ${snapshot.correctedReference}`] : []),
  ];
  const isCopy = report.kind === 'copy';
  const paragraphs = [
    texts.mailGreeting,
    ...(isCopy ? [`${texts.copyNotice}.`] : []),
    texts.mailAttachments,
    facts.join('\n'),
    `${texts.mailClosing}\n${claimantName}`,
  ];
  return { subject: isCopy ? `${texts.copy}: ${subject}` : subject, text: paragraphs.join('\n\n') };
}
