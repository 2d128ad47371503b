import { listVehicleChoices } from '@veilogg/domain/settings';
import type { Option } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';

export function useVehicleOptions(selectedId?: string | null): Option<string>[] {
  const { data: vehicles = [] } = useRecords('vehicle');
  return listVehicleChoices(vehicles, selectedId).map(({ id, regNo, label }) => ({
    value: id,
    label: label ? `${regNo} · ${label}` : regNo,
  }));
}
