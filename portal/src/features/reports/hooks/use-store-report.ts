import type { Report } from '@veilogg/domain/records';
import { useNavigate } from 'react-router';
import { useCommit } from '../../sync/hooks/use-commit';
import { prepareReport } from '../services/report.service';

/** `storeReport` saves a generated report and opens it. */
export function useStoreReport(): { storeReport: (report: Report) => void; isStoring: boolean } {
  const navigate = useNavigate();
  const { prepareAndCommit, isCommitting } = useCommit();

  function storeReport(report: Report): void {
    prepareAndCommit(
      () => prepareReport(report),
      () => void navigate(`/reports/${report.id}`),
    );
  }

  return { storeReport, isStoring: isCommitting };
}
