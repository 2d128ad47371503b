import type { ReportTexts } from './report-texts.nb';

type TextKey =
  | 'reference'
  | 'claimant'
  | 'employeeNumber'
  | 'rowType'
  | 'change'
  | 'date'
  | 'startTime'
  | 'endDate'
  | 'endTime'
  | 'vehicle'
  | 'from'
  | 'via'
  | 'to'
  | 'purpose'
  | 'description'
  | 'distanceNote'
  | 'passengers'
  | 'receipt';
type DistanceKey = 'distanceKm' | 'gpsKm' | 'ferryKm' | 'passengerKm' | 'trailerKm' | 'forestRoadKm' | 'privateKm';
type AmountKey = 'perKmNok' | 'passengerPerKmNok' | 'taxFreeNok' | 'taxableNok' | 'expensesNok' | 'amountNok';

/** One row of the CSV file. An absent field is an empty cell. */
export type CsvRecord = Partial<
  Record<TextKey, string> & Record<DistanceKey | AmountKey | 'tripNumber' | 'voucherNumber', number>
>;

interface CsvColumn {
  key: keyof CsvRecord;
  title: string;
  decimalCount?: number;
}

/** Every report has the same columns, so that one import mapping fits all. docs/reports.md defines them. */
export function listCsvColumns(texts: ReportTexts): CsvColumn[] {
  const { columns, treatments } = texts;
  return [
    { key: 'rowType', title: columns.rowType },
    { key: 'tripNumber', title: columns.trip },
    { key: 'change', title: columns.change },
    { key: 'date', title: columns.date },
    { key: 'startTime', title: columns.startTime },
    { key: 'endDate', title: columns.endDate },
    { key: 'endTime', title: columns.endTime },
    { key: 'from', title: texts.from },
    { key: 'via', title: texts.via },
    { key: 'to', title: texts.to },
    { key: 'purpose', title: columns.purpose },
    { key: 'description', title: columns.description },
    { key: 'distanceKm', title: columns.km, decimalCount: 1 },
    { key: 'perKmNok', title: columns.rate, decimalCount: 2 },
    { key: 'taxFreeNok', title: treatments.taxFree, decimalCount: 2 },
    { key: 'taxableNok', title: treatments.taxable, decimalCount: 2 },
    { key: 'expensesNok', title: columns.expenses, decimalCount: 2 },
    { key: 'amountNok', title: columns.amount, decimalCount: 2 },
    { key: 'voucherNumber', title: columns.voucher },
    { key: 'receipt', title: columns.receipt },
    { key: 'passengers', title: columns.passengers },
    { key: 'passengerKm', title: columns.passengerKm, decimalCount: 1 },
    { key: 'passengerPerKmNok', title: columns.passengerRate, decimalCount: 2 },
    { key: 'trailerKm', title: columns.trailerKm, decimalCount: 1 },
    { key: 'forestRoadKm', title: columns.forestRoadKm, decimalCount: 1 },
    { key: 'gpsKm', title: columns.gpsKm, decimalCount: 1 },
    { key: 'ferryKm', title: columns.ferryKm, decimalCount: 1 },
    { key: 'distanceNote', title: columns.distanceNote },
    { key: 'privateKm', title: columns.privateKm, decimalCount: 1 },
    { key: 'vehicle', title: texts.vehicle },
    { key: 'claimant', title: texts.claimant },
    { key: 'employeeNumber', title: texts.employeeNumber },
    { key: 'reference', title: texts.reference },
  ];
}
