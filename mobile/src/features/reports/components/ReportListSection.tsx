import { useNavigation } from '@react-navigation/native';
import { capitaliseFirstLetter } from '@veilogg/domain/format';
import { getReportPeriod } from '@veilogg/domain/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Column, ExpandableList, Icon, Row, Section, Touchable } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { SPACING } from '../../../theme';
import type { ReportListItem } from '../services/report-list.queries';
import { ReportStateBadge } from './ReportStateBadge';

function ReportRow({ header, state }: ReportListItem): ReactElement {
  const { t } = useTranslation('reports');
  const { formatNok, formatPeriod } = useFormat();
  const navigation = useNavigation();
  const title = capitaliseFirstLetter(
    t(`listTitles.${header.kind}`, { period: formatPeriod(getReportPeriod(header)) }),
  );
  const amount = formatNok(header.totalNok);
  return (
    <Touchable
      aria-label={[title, header.recipientName, amount, t(`states.${state}`)].join(', ')}
      onPress={() => navigation.navigate('ReportDetail', { reportId: header.id })}
      style={styles.row}
    >
      <Column isFlexible gap="xs">
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="strong">{title}</AppText>
          <AppText variant="strong">{amount}</AppText>
        </Row>
        <Row isWrapping justify="space-between" gap="xs">
          <AppText variant="caption" color="secondary">
            {header.recipientName}
          </AppText>
          <ReportStateBadge state={state} />
        </Row>
      </Column>
      <Icon name="chevron-forward" size={18} color="secondary" />
    </Touchable>
  );
}

export function ReportListSection({ title, items }: { title: string; items: ReportListItem[] }): ReactElement | null {
  if (items.length === 0) return null;
  return (
    <Section title={title}>
      <ExpandableList items={items} renderRow={(item) => <ReportRow key={item.header.id} {...item} />} />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
});
