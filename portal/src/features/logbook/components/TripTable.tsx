import { Box, Checkbox } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { Trip } from '@veilogg/domain/records';
import type { KeyboardEvent, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable } from '../../../components/ui/DataTable';
import { useTripPanel } from '../../trips/hooks/use-trip-panel';
import type { InlineEdits } from '../hooks/use-inline-edits';
import type { Logbook } from '../services/logbook.service';
import { useTripSelection } from '../hooks/use-trip-selection';
import { moveRowFocus } from '../move-row-focus';
import { BulkEditDialog } from './BulkEditDialog';
import { SelectionBar } from './SelectionBar';
import { TripRow } from './TripRow';

interface TripTableProps {
  logbook: Logbook;
  visibleTrips: Trip[];
  inlineEdits: InlineEdits;
}

function handleArrowKey(event: KeyboardEvent): void {
  if ((event.key !== 'ArrowUp' && event.key !== 'ArrowDown') || !(event.target instanceof Element)) return;
  event.preventDefault();
  moveRowFocus(event.target, event.key === 'ArrowUp' ? 'up' : 'down');
}

export function TripTable({ logbook, visibleTrips, inlineEdits }: TripTableProps): ReactElement {
  const { t } = useTranslation('logbook');
  const { openTripId } = useTripPanel();
  const { selectedTrips, toggleTrip, selectTrips } = useTripSelection(visibleTrips);
  const [isEditingSelection, selectionEditor] = useDisclosure();
  const areAllSelected = selectedTrips.length === visibleTrips.length;

  return (
    <>
      <DataTable aria-label={t('tableLabel')}>
        <thead>
          <tr>
            <th>
              <Checkbox
                size="xs"
                aria-label={t('selectAll')}
                checked={areAllSelected}
                indeterminate={selectedTrips.length > 0 && !areAllSelected}
                onChange={() => selectTrips(areAllSelected ? [] : visibleTrips)}
                onKeyDown={(event) => event.key === 'Enter' && areAllSelected && selectionEditor.open()}
              />
            </th>
            <th>{t('columns.date')}</th>
            <Box component="th" w="42%">
              {t('columns.route')}
            </Box>
            <th>{t('columns.type')}</th>
            <Box component="th" w="28%">
              {t('columns.purpose')}
            </Box>
            <th data-numeric>{t('columns.distance')}</th>
            <th data-numeric data-optional>
              {t('columns.expenses')}
            </th>
            <th data-numeric>{t('columns.total')}</th>
            <th>{t('columns.state')}</th>
          </tr>
        </thead>
        <tbody onKeyDown={handleArrowKey}>
          {visibleTrips.map((trip) => (
            <TripRow
              key={trip.id}
              trip={trip}
              logbook={logbook}
              pendingEdit={inlineEdits.pendingEdits[trip.id]}
              saveEdit={inlineEdits.saveEdit}
              discardEdit={inlineEdits.discardEdit}
              isOpen={trip.id === openTripId}
              isSelected={selectedTrips.includes(trip)}
              onToggle={toggleTrip}
              onEditSelection={selectionEditor.open}
            />
          ))}
        </tbody>
      </DataTable>
      {selectedTrips.length > 0 && (
        <SelectionBar
          logbook={logbook}
          trips={selectedTrips}
          onEdit={selectionEditor.open}
          onClear={() => selectTrips([])}
        />
      )}
      {isEditingSelection && (
        <BulkEditDialog trips={selectedTrips} onSaved={() => selectTrips([])} onClose={selectionEditor.close} />
      )}
    </>
  );
}
