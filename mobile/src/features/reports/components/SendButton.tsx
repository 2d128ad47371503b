import type { Report } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ListCard, ListRow, Sheet } from '../../../components/ui';
import type { DeliveryMethod } from '../hooks/use-deliver-report';

const SEND_OPTIONS = [
  { method: 'server', icon: 'paper-plane-outline' },
  { method: 'composer', icon: 'mail-outline' },
  { method: 'pdf', icon: 'share-outline' },
] as const;

interface SendButtonProps {
  report: Report;
  isSending: boolean;
  onSend: (method: DeliveryMethod) => void;
}

export function SendButton({ report, isSending, onSend }: SendButtonProps): ReactElement {
  const { t } = useTranslation('reports');
  const [isOpen, setIsOpen] = useState(false);
  const { email } = report.snapshot.recipient;

  function pickMethod(method: DeliveryMethod): void {
    setIsOpen(false);
    onSend(method);
  }

  return (
    <>
      <Button
        icon="paper-plane-outline"
        label={t('send.button')}
        isLoading={isSending}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={t('send.title')} onDismiss={() => setIsOpen(false)}>
          <ListCard>
            {SEND_OPTIONS.map(({ method, icon }) => (
              <ListRow
                key={method}
                icon={icon}
                title={t(`send.${method}.title`)}
                subtitle={t(`send.${method}.subtitle`, { email })}
                onPress={() => pickMethod(method)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
