import { useNavigation } from '@react-navigation/native';
import { formatDate, toOsloDate } from '@veilogg/domain/format';
import type { TaggedRecord } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, ListRow } from '../../../components/ui';
import type { StackNavigation } from '../../../navigation/navigation.types';
import { useRevertEdit } from '../hooks/use-revert-edit';
import type { FailedRecord } from '../services/queue-summary.queries';

function getRecordName({ kind, record }: TaggedRecord): string {
  switch (kind) {
    case 'trip':
      return [formatDate(toOsloDate(record.startedAt)), record.endAddress].filter(Boolean).join(', ');
    case 'expense':
      return formatDate(record.date);
    case 'suggestion':
      return record.label;
    case 'favourite':
    case 'recipient':
      return record.name;
    case 'vehicle':
      return record.regNo;
    case 'profile':
      return record.displayName;
    case 'agreedRate':
      return formatDate(record.validFrom);
    case 'report':
      return record.reference;
  }
}

function openEditor(navigation: StackNavigation, { kind, record }: TaggedRecord): void {
  switch (kind) {
    case 'trip':
      return navigation.navigate('TripDetail', { tripId: record.id });
    case 'expense':
    case 'suggestion':
      return navigation.navigate('TripDetail', { tripId: record.tripId });
    case 'favourite':
      return navigation.navigate('FavouriteEditor', { favouriteId: record.id });
    case 'recipient':
      return navigation.navigate('RecipientEditor', { recipientId: record.id });
    case 'vehicle':
      return navigation.navigate('VehicleEditor', { vehicleId: record.id });
    case 'profile':
      return navigation.navigate('Profile');
    case 'agreedRate':
      return navigation.navigate('Rates');
    case 'report':
      return navigation.popTo('Tabs', { screen: 'Reports' });
  }
}

function getReasonKey({ type, errorCode }: FailedRecord): 'tooLarge' | 'fileRefused' | 'blocked' | 'invalid' {
  if (errorCode === 'body_too_large') return 'tooLarge';
  if (type === 'file') return 'fileRefused';
  return errorCode === 'unknown_reference' ? 'blocked' : 'invalid';
}

export function FailedRecordRow({ failedRecord }: { failedRecord: FailedRecord }): ReactElement {
  const { t } = useTranslation('sync');
  const navigation = useNavigation<StackNavigation>();
  const revertEdit = useRevertEdit();
  const { recordKey, kind, version, isRevertible } = failedRecord;
  return (
    <View>
      <ListRow
        title={`${t(`kinds.${kind}`)}: ${version ? getRecordName(version) : t('failed.deletion')}`}
        subtitle={t(`failed.reasons.${getReasonKey(failedRecord)}`)}
        onPress={version && (() => openEditor(navigation, version))}
      />
      {isRevertible && (
        <Button
          variant="destructiveText"
          icon="arrow-undo-outline"
          label={t('revert.action')}
          onPress={() => revertEdit(recordKey)}
        />
      )}
    </View>
  );
}
