import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import type { Report } from '@veilogg/domain/records';
import { showToast, useSaveErrorToast } from '../../../components/ui';
import { useAccount } from '../../../providers/account-context';
import { loadReportFiles } from '../services/report-file.service';
import { saveReport } from '../services/report.service';
import { useDescribeError } from './use-describe-error';

/** Saves a generated report and makes its files. */
export function useSaveReport(onSaved: (reportId: string) => void): UseMutationResult<void, Error, Report> {
  const account = useAccount();
  const describeError = useDescribeError();
  return useMutation({
    async mutationFn(report: Report) {
      await saveReport(account, report);
      // The server can mail a report whose files this phone could not make, so that failure does not undo the save.
      await loadReportFiles(account, report).catch((error: unknown) =>
        showToast({ message: describeError(error), tone: 'error' }),
      );
    },
    onSuccess: (_result, report) => onSaved(report.id),
    onError: useSaveErrorToast(),
  });
}
