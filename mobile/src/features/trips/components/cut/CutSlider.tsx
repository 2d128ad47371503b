import Slider from '@react-native-community/slider';
import { type CutPoint, formatAddress } from '@veilogg/domain/trips';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Chip, IconButton, Row } from '../../../../components/ui';
import { useLanguage } from '../../../../i18n/use-format';
import { MIN_TOUCH_SIZE, SPACING, useTheme } from '../../../../theme';

interface CutChoiceProps {
  steps: CutPoint[];
  stepIndex: number;
  onChange: (stepIndex: number) => void;
}

export function CutSlider({ steps, stepIndex, onChange }: CutChoiceProps): ReactElement {
  const { t } = useTranslation('trips');
  const { colors } = useTheme();
  const lastIndex = steps.length - 1;
  return (
    <Row gap="xs" style={styles.row}>
      <IconButton
        icon="remove"
        label={t('cut.earlier')}
        isDisabled={stepIndex === 0}
        onPress={() => onChange(stepIndex - 1)}
      />
      <Slider
        accessibilityLabel={t('cut.position')}
        value={stepIndex}
        maximumValue={lastIndex}
        step={1}
        tapToSeek
        onValueChange={(value) => onChange(Math.round(value))}
        minimumTrackTintColor={colors.primary}
        maximumTrackTintColor={colors.outline}
        thumbTintColor={colors.primary}
        style={styles.slider}
      />
      <IconButton
        icon="add"
        label={t('cut.later')}
        isDisabled={stepIndex === lastIndex}
        onPress={() => onChange(stepIndex + 1)}
      />
    </Row>
  );
}

/** A shortcut to each step that is a visit. */
export function VisitChips({ steps, stepIndex, onChange }: CutChoiceProps): ReactElement | null {
  const language = useLanguage();
  const visitSteps = steps.flatMap(({ visit }, index) => (visit ? [{ visit, index }] : []));
  if (visitSteps.length === 0) return null;
  return (
    <Row isWrapping justify="center" gap="sm">
      {visitSteps.map(({ visit, index }) => (
        <Chip
          key={index}
          icon="location-outline"
          label={formatAddress(visit.address, language)}
          isSelected={index === stepIndex}
          onPress={() => onChange(index)}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { margin: -SPACING.sm },
  slider: { flex: 1, height: MIN_TOUCH_SIZE },
});
