import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';
import { showToast } from '../../../components/ui';
import { usePreference } from '../../../preferences/use-preference';
import { useServices } from '../../../providers/services-context';
import { findTripCommand, parseTripLink, TRIP_COMMANDS, type TripCommand } from '../services/trip-commands';
import { useStartTrip } from './use-start-trip';
import { useStopTrip } from './use-stop-trip';

const SYMBOL_NAMES: Record<TripCommand, string> = { start: 'play.fill', stop: 'stop.fill' };

/** Starts and stops trips from the app icon's quick actions, and from links once the user has allowed that. */
export function useTripCommands(): void {
  const { t } = useTranslation('tracking');
  const { linking, quickActions } = useServices();
  const navigation = useNavigation();
  const [areLinksAllowed] = usePreference('linkAutomation');
  const { mutate: startTrip } = useStartTrip();
  const { mutate: stopTrip } = useStopTrip();

  function runCommand(command: TripCommand): void {
    if (command === 'stop') return stopTrip();
    startTrip(undefined, { onSettled: () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true }) });
  }

  const handleAction = useEffectEvent((actionId: string) => {
    const command = findTripCommand(actionId);
    if (command) runCommand(command);
  });

  const handleLink = useEffectEvent((url: string) => {
    const command = parseTripLink(url);
    if (!command) return;
    // Any web page or app can open a link.
    if (areLinksAllowed) runCommand(command);
    else showToast({ message: t('commands.linksAreOff'), tone: 'warning' });
  });

  useEffect(() => quickActions.subscribeToActions((actionId) => handleAction(actionId)), [quickActions]);
  useEffect(() => linking.subscribeToLinks((url) => handleLink(url)), [linking]);
  useEffect(() => {
    void quickActions.setActions(
      TRIP_COMMANDS.map((id) => ({ id, title: t(`commands.${id}`), symbolName: SYMBOL_NAMES[id] })),
    );
  }, [quickActions, t]);
}
