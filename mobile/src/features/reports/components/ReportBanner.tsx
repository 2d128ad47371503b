import { describeSendError, type ReportState, type SendRefusal } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/ui';
import { useLanguage } from '../../../i18n/use-format';

interface ReportBannerProps {
  state: ReportState;
  refusal: SendRefusal | null;
}

/** Shows the one message that tells the driver what to do next. */
export function ReportBanner({ state, refusal }: ReportBannerProps): ReactElement | null {
  const { t } = useTranslation('reports');
  const language = useLanguage();
  if (state === 'uncertain')
    return <Banner tone="warning" message={describeSendError('delivery_uncertain', language)} />;
  if (refusal) return <Banner tone="warning" message={describeSendError(refusal, language)} />;
  if (state === 'changed') return <Banner tone="warning" message={t('detail.changed')} />;
  return state === 'queued' ? <Banner message={t('detail.queued')} /> : null;
}
