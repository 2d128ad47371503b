import { sortVehicles } from '@veilogg/domain/settings';
import type { Option } from '../../../components/ui';
import { useRecords } from '../../../database/hooks/use-records';

export function useVehicleOptions(): Option<string>[] {
  const { data: vehicles = [] } = useRecords('vehicle');
  return sortVehicles(vehicles).map(({ id, regNo, label }) => ({
    value: id,
    label: label ? `${regNo} · ${label}` : regNo,
  }));
}
