import { getMonthName } from '@veilogg/domain/format';
import type { PeriodOverview, YearOverview } from '@veilogg/domain/reports';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { AppText, Card, Row } from '../../../components/ui';
import { useFormat } from '../../../i18n/use-format';
import { type ColorName, useTheme } from '../../../theme';

export interface Series {
  key: keyof PeriodOverview;
  color: ColorName;
}

const CHART_HEIGHT = 160;
const SECTION_COUNT = 4;
const Y_AXIS_WIDTH = 48;
const BAR_WIDTH_RATIO = 0.62;

/** Returns a distance between grid lines with one significant digit. */
function computeAxisStep(maxValue: number): number {
  const minStep = Math.max(1, maxValue / SECTION_COUNT);
  const magnitude = 10 ** Math.floor(Math.log10(minStep));
  return Math.ceil(minStep / magnitude) * magnitude;
}

function Legend({ series }: { series: Series[] }): ReactElement {
  const { t } = useTranslation('reports');
  const { colors } = useTheme();
  return (
    <Row isWrapping justify="center" gap="lg">
      {series.map(({ key, color }) => (
        <Row key={key} gap="sm">
          <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
          <AppText variant="caption" color="secondary">
            {t(`year.${key}`)}
          </AppText>
        </Row>
      ))}
    </Row>
  );
}

/** Hidden from screen readers, which get the same figures from the list of months. */
export function YearChart({ months, series }: { months: YearOverview['months']; series: Series[] }): ReactElement {
  const { colors } = useTheme();
  const { language, formatDecimal } = useFormat();
  const [width, setWidth] = useState(0);
  const monthWidth = Math.max(0, width - Y_AXIS_WIDTH) / months.length;
  const spacing = monthWidth * (1 - BAR_WIDTH_RATIO);
  const step = computeAxisStep(
    Math.max(...months.map((month) => series.reduce((sum, { key }) => sum + month[key], 0))),
  );
  const axisTextStyle = [styles.axisText, { color: colors.secondary }];
  const stackData = months.map((month) => ({
    label: getMonthName(month.month, language).charAt(0).toUpperCase(),
    stacks: series.map(({ key, color }) => ({ value: month[key], color: colors[color] })),
  }));

  return (
    <Card aria-hidden>
      <View onLayout={(event) => setWidth(event.nativeEvent.layout.width)}>
        <BarChart
          stackData={stackData}
          height={CHART_HEIGHT}
          width={monthWidth * months.length}
          barWidth={monthWidth - spacing}
          spacing={spacing}
          initialSpacing={spacing / 2}
          endSpacing={0}
          noOfSections={SECTION_COUNT}
          maxValue={step * SECTION_COUNT}
          formatYLabel={(label) => formatDecimal(Number(label), 0)}
          yAxisLabelWidth={Y_AXIS_WIDTH}
          yAxisThickness={0}
          yAxisTextStyle={axisTextStyle}
          xAxisLabelTextStyle={axisTextStyle}
          xAxisColor={colors.border}
          rulesColor={colors.border}
          rulesType="solid"
          animationDuration={0}
          disablePress
          disableScroll
        />
      </View>
      <Legend series={series} />
    </Card>
  );
}

const styles = StyleSheet.create({
  axisText: { fontSize: 11 },
  swatch: { width: 12, height: 12, borderRadius: 3 },
});
