import { formatKm, toOsloTime } from '../../format';
import type { Language, ReportLine, ReportVisit } from '../../records';
import { isReceiptRequired } from '../report-issues';
import type { Voucher } from './numbered-lines';
import { REPORT_TEXTS } from './report-texts';

export function describePlace(address: string, favouriteName: string): string {
  return address.includes(favouriteName) ? address : `${favouriteName}, ${address}`;
}

export function describeVisit({ address, favouriteName, arrivedAt, durationMinutes }: ReportVisit): string {
  return `${describePlace(address, favouriteName)} (${toOsloTime(arrivedAt)},\u00a0${Math.round(durationMinutes)}\u00a0min)`;
}

/** Explains a distance that is not simply the GPS figure; otherwise returns an empty string. */
export function describeDistance(line: ReportLine, language: Language): string {
  const texts = REPORT_TEXTS[language];
  if (line.gpsDistanceKm === null) return texts.manualTrip;

  const parts = [`${texts.measuredByGps} ${formatKm(line.gpsDistanceKm, language)}`];
  if (line.estimatedKm > 0) parts.push(`${formatKm(line.estimatedKm, language)} ${texts.estimated}`);
  if (line.ferryKm > 0) parts.push(`${formatKm(line.ferryKm, language)} ${texts.ferryDeduction}`);
  if (line.distanceOverrideReason === null) return parts.length > 1 ? parts.join(', ') : '';
  return `${parts.join(', ')}. ${texts.overriddenTo} ${formatKm(line.distanceKm, language)}: ${line.distanceOverrideReason}`;
}

export function describeReceipt(voucher: Voucher, sign: number, language: Language): string {
  const texts = REPORT_TEXTS[language];
  if (voucher.receiptUri !== null) return sign === 1 ? texts.receiptAttached : texts.receiptSentEarlier;
  return isReceiptRequired(voucher) ? texts.receiptMissing : texts.receiptNotRequired;
}
