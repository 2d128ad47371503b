import {
  applyVehicleForm,
  createVehicle,
  deleteVehicle,
  listVehicleChoices,
  saveVehicle,
  toVehicleFormValues,
} from '@veilogg/domain/settings';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RecordEditor } from '../../../components/record-editor/RecordEditor';
import { useEditedRecord } from '../../../components/record-editor/use-edited-record';
import { Card, ListCard, SwitchField, TextField } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { INPUT_PROPS } from '../input-props';

export function VehicleEditorScreen({ route }: ScreenProps<'VehicleEditor'>): ReactElement {
  const { t } = useTranslation('settings', { keyPrefix: 'vehicles' });
  const vehicleId = route.params?.vehicleId;
  const { data: vehicles = [] } = useRecords('vehicle');
  const hasOtherVehicle = listVehicleChoices(vehicles).some(({ id }) => id !== vehicleId);
  return (
    <RecordEditor
      title={t(vehicleId ? 'edit' : 'add')}
      query={useEditedRecord('vehicle', vehicleId, createVehicle)}
      toFormValues={toVehicleFormValues}
      applyForm={applyVehicleForm}
      buildChanges={(vehicle) => saveVehicle(vehicle, vehicles)}
      buildDeletion={({ id, regNo }) => ({
        name: regNo,
        message: t('deleteMessage'),
        changes: deleteVehicle(id, vehicles),
      })}
    >
      {(control) => (
        <>
          <Card>
            <TextField control={control} name="regNo" label={t('regNo')} {...INPUT_PROPS.regNo} />
            <TextField control={control} name="label" label={t('label')} hint={t('labelHint')} />
          </Card>
          {hasOtherVehicle && (
            <ListCard>
              <SwitchField control={control} name="isDefault" title={t('useAsDefault')} subtitle={t('defaultHint')} />
            </ListCard>
          )}
        </>
      )}
    </RecordEditor>
  );
}
