import { Checkbox, TextInput } from '@mantine/core';
import { UNSAVED, type Vehicle } from '@veilogg/domain/records';
import {
  applyVehicleForm,
  createVehicle,
  deleteVehicle,
  findDefaultVehicle,
  listVehicleChoices,
  saveVehicle,
  toVehicleFormValues,
} from '@veilogg/domain/settings';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCarSportOutline } from 'react-icons/io5';
import { AddButton } from '../../../components/ui/AddButton';
import { Badge } from '../../../components/ui/Badge';
import { EmptyState } from '../../../components/ui/EmptyState';
import { FormDialog } from '../../../components/ui/FormDialog';
import { List, ListRow } from '../../../components/ui/List';
import { SectionCard } from '../../../components/ui/Section';
import { createId } from '../../../platform/create-id';
import { useAccount } from '../../account/hooks/use-account';
import { RecordActions } from '../../sync/components/RecordActions';
import { useRecordEditor } from '../../sync/hooks/use-record-editor';

function VehicleDialog({ vehicle, onClose }: { vehicle: Vehicle; onClose: () => void }): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'vehicles' });
  const { vehicles } = useAccount();
  const editor = useRecordEditor({
    storedValues: toVehicleFormValues(vehicle),
    applyForm: (values) => applyVehicleForm(vehicle, values),
    createChanges: (record) => saveVehicle(record, vehicles),
    onSaved: onClose,
  });
  const { form } = editor;
  return (
    <FormDialog title={t(vehicle.updatedAt === UNSAVED ? 'add' : 'edit')} editor={editor} onClose={onClose}>
      <TextInput label={t('regNo')} spellCheck={false} data-autofocus {...form.getInputProps('regNo')} />
      <TextInput label={t('label')} description={t('labelHint')} {...form.getInputProps('label')} />
      <Checkbox label={t('useAsDefault')} {...form.getInputProps('isDefault', { type: 'checkbox' })} />
    </FormDialog>
  );
}

export function VehiclesSection(): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'vehicles' });
  const { vehicles } = useAccount();
  const [openVehicle, setOpenVehicle] = useState<Vehicle | null>(null);
  const listedVehicles = listVehicleChoices(vehicles);
  const addButton = <AddButton onClick={() => setOpenVehicle(createVehicle(createId()))}>{t('add')}</AddButton>;
  return (
    <SectionCard title={t('title')} description={t('description')} action={addButton}>
      {listedVehicles.length === 0 && (
        <EmptyState icon={IoCarSportOutline} title={t('emptyTitle')} description={t('emptyMessage')} />
      )}
      <List>
        {listedVehicles.map((vehicle) => (
          <ListRow key={vehicle.id} icon={IoCarSportOutline} title={vehicle.regNo} description={vehicle.label}>
            {vehicle === findDefaultVehicle(vehicles) && <Badge tone="info">{t('default')}</Badge>}
            <RecordActions
              name={vehicle.regNo}
              deletion={deleteVehicle(vehicle.id, vehicles)}
              deletionMessage={t('deletionMessage')}
              onEdit={() => setOpenVehicle(vehicle)}
            />
          </ListRow>
        ))}
      </List>
      {openVehicle && <VehicleDialog vehicle={openVehicle} onClose={() => setOpenVehicle(null)} />}
    </SectionCard>
  );
}
