import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { AppText, Icon, Touchable } from '../../../components/ui';
import { useServices } from '../../../providers/services-context';
import { RADIUS, SPACING, useTheme } from '../../../theme';
import { useLocationAccess } from '../hooks/use-location-access';
import { useStartTrip } from '../hooks/use-start-trip';
import { useStopTrip } from '../hooks/use-stop-trip';
import { findAccessBlocker } from '../services/location-access';
import type { Recording } from '../tracking.tables';

/** The second press of a double tap on Start lands on Stop. */
const DOUBLE_TAP_MS = 700;

const APPEARANCES = {
  start: { icon: 'play', fill: 'primary' },
  stop: { icon: 'stop', fill: 'destructive' },
} as const;

/** The one control that starts and stops a trip. */
export function TripButton({ recording }: { recording: Recording | null }): ReactElement {
  const { t } = useTranslation('tracking');
  const { colors } = useTheme();
  const { clock } = useServices();
  const { data: access } = useLocationAccess();
  const startTrip = useStartTrip();
  const stopTrip = useStopTrip();
  const command = recording ? 'stop' : 'start';
  const isBusy = startTrip.isPending || stopTrip.isPending;
  const isBlocked = !recording && access !== undefined && findAccessBlocker(access) !== null;
  const foreground = isBlocked ? 'secondary' : 'onPrimary';

  function handlePress(): void {
    if (!recording) startTrip.mutate();
    else if (Math.abs(clock.getNowMs() - recording.startedAtMs) > DOUBLE_TAP_MS) stopTrip.mutate();
  }

  return (
    <Touchable
      aria-label={t(command)}
      accessibilityHint={t(`${command}Hint`)}
      aria-busy={isBusy}
      disabled={isBusy || isBlocked}
      onPress={handlePress}
      style={[styles.button, { backgroundColor: colors[isBlocked ? 'border' : APPEARANCES[command].fill] }]}
    >
      {isBusy ? (
        <ActivityIndicator color={colors.onPrimary} />
      ) : (
        <Icon name={APPEARANCES[command].icon} size={28} color={foreground} />
      )}
      <AppText variant="title" color={foreground}>
        {t(command)}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    minHeight: 80,
    borderRadius: RADIUS.card,
  },
});
