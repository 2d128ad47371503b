import { toOsloTime } from '@veilogg/domain/format';
import type { Visit } from '@veilogg/domain/records';
import { findFavourite, formatAddress, type TripFormValues } from '@veilogg/domain/trips';
import { type ReactElement, useState } from 'react';
import { useFormContext } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { ButtonInput } from '../../../../components/ui';
import { useRecords } from '../../../../database/hooks/use-records';
import { useLanguage } from '../../../../i18n/use-format';
import { useSaveAsFavourite } from '../../hooks/use-save-as-favourite';
import { TimelineStop } from './TimelineStop';
import { VisitSheet } from './VisitSheet';

export function VisitStop({ visit, purpose }: { visit: Visit; purpose: string }): ReactElement {
  const { t } = useTranslation('trips');
  const language = useLanguage();
  const { getValues, setValue } = useFormContext<TripFormValues>();
  const { data: favourites = [] } = useRecords('favourite');
  const saveAsFavourite = useSaveAsFavourite(visit, purpose);
  const [isEditing, setIsEditing] = useState(false);

  function addVisitEdit(address: string | null): void {
    setValue('visitEdits', [...getValues('visitEdits'), { arrivedAt: visit.arrivedAt, address }]);
  }

  return (
    <TimelineStop kind="visit">
      <ButtonInput
        label={t('visit.label', { time: toOsloTime(visit.arrivedAt), minutes: Math.round(visit.durationMinutes) })}
        valueText={formatAddress(visit.address, language)}
        hint={findFavourite(favourites, visit.favouriteId)?.name}
        icon="create-outline"
        onPress={() => setIsEditing(true)}
      />
      {isEditing && (
        <VisitSheet
          address={visit.address}
          onEdit={addVisitEdit}
          onSaveAsFavourite={saveAsFavourite}
          onDismiss={() => setIsEditing(false)}
        />
      )}
    </TimelineStop>
  );
}
