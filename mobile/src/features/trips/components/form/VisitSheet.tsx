import { checkRequiredText, collectIssues, LIMITS } from '@veilogg/domain/validation';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Sheet, TextField, useValidatedForm } from '../../../../components/ui';

interface VisitSheetProps {
  address: string;
  /** Null removes the visit. */
  onEdit: (address: string | null) => void;
  onSaveAsFavourite: (() => void) | null;
  onDismiss: () => void;
}

export function VisitSheet({ address, onEdit, onSaveAsFavourite, onDismiss }: VisitSheetProps): ReactElement {
  const { t } = useTranslation(['trips', 'common']);
  const form = useValidatedForm<{ address: string }>({
    defaultValues: { address },
    validate: (values) => collectIssues({ address: checkRequiredText(values.address, LIMITS.maxAddressLength) }),
  });

  function renameVisit(values: { address: string }): void {
    if (values.address !== address) onEdit(values.address);
    onDismiss();
  }

  function renameAndSaveAsFavourite(values: { address: string }): void {
    renameVisit(values);
    onSaveAsFavourite?.();
  }

  return (
    <Sheet
      title={t('visit.title')}
      onDismiss={onDismiss}
      footer={<Button label={t('common:done')} onPress={form.handleSubmit(renameVisit)} />}
    >
      <TextField control={form.control} name="address" label={t('visit.name')} hint={t('visit.hint')} />
      {onSaveAsFavourite && (
        <Button
          variant="secondary"
          icon="star-outline"
          label={t('visit.saveAsFavourite')}
          onPress={form.handleSubmit(renameAndSaveAsFavourite)}
        />
      )}
      <Button variant="destructiveText" icon="trash-outline" label={t('visit.remove')} onPress={() => onEdit(null)} />
    </Sheet>
  );
}
