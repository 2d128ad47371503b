import { EXPENSE_KINDS, type ExpenseKind } from '@veilogg/domain/records';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Icon, Row, Touchable } from '../../../components/ui';
import { RADIUS, SPACING, useTheme } from '../../../theme';
import { EXPENSE_KIND_ICONS } from './expense-kind-icons';

interface ExpenseKindPickerProps {
  kind: ExpenseKind;
  onChange: (kind: ExpenseKind) => void;
}

export function ExpenseKindPicker({ kind, onChange }: ExpenseKindPickerProps): ReactElement {
  const { t } = useTranslation('expenses');
  const { colors } = useTheme();

  function renderOption(option: ExpenseKind): ReactElement {
    const isSelected = option === kind;
    const surface = isSelected
      ? { backgroundColor: colors.primary, borderColor: colors.primary }
      : { backgroundColor: colors.card, borderColor: colors.border };
    return (
      <Touchable
        key={option}
        role="radio"
        aria-label={t(`kind.${option}`)}
        aria-checked={isSelected}
        onPress={() => onChange(option)}
        style={[styles.option, surface]}
      >
        <Icon name={EXPENSE_KIND_ICONS[option]} size={24} color={isSelected ? 'onPrimary' : 'link'} />
        <AppText variant="label" color={isSelected ? 'onPrimary' : 'text'}>
          {t(`kind.${option}`)}
        </AppText>
      </Touchable>
    );
  }

  return (
    <Row role="radiogroup" aria-label={t('editor.kind')} isWrapping gap="sm">
      {EXPENSE_KINDS.map(renderOption)}
    </Row>
  );
}

const styles = StyleSheet.create({
  option: {
    flexGrow: 1,
    alignItems: 'center',
    gap: SPACING.xs,
    minWidth: '22%',
    paddingHorizontal: SPACING.xs,
    paddingVertical: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.control,
  },
});
