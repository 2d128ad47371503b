import { type LineChanges, listNumberedLines, REPORT_TEXTS } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { Badge } from '../../../components/ui/Badge';
import { useLanguage } from '../../../i18n/use-format';
import { LineTable } from './LineTable';

/** The lines as the files state them. A correction shows each trip before and after. */
export function StatedLines({ changes, isCorrection }: { changes: LineChanges; isCorrection: boolean }): ReactElement {
  const texts = REPORT_TEXTS[useLanguage()];
  const rows = listNumberedLines(changes).map(({ line, sign, change, tripNumber }) => ({
    line,
    firstCell: isCorrection ? <Badge tone={sign === 1 ? 'success' : 'neutral'}>{texts[change]}</Badge> : tripNumber,
    isStruckOut: sign === -1,
  }));
  return (
    <LineTable
      title={isCorrection ? texts.sections.changedTrips : texts.sections.trips}
      firstColumnLabel={isCorrection ? texts.columns.change : texts.columns.number}
      rows={rows}
    />
  );
}
