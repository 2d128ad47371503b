import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Switch } from 'react-native-paper';
import { SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import { Badge } from './Badge';
import { Icon, type IconName, IconTile } from './Icon';
import { Touchable } from './Touchable';

interface RowContentProps {
  title: string;
  subtitle?: string;
  badge?: string;
  value?: string;
  icon?: IconName;
  tone?: Tone;
}

function RowContent({ title, subtitle, badge, value, icon, tone }: RowContentProps): ReactElement {
  return (
    <>
      {icon && <IconTile name={icon} tone={tone} />}
      <View style={styles.texts}>
        <View style={[styles.titles, subtitle ? styles.wrappingTitles : null]}>
          <AppText variant="strong">{title}</AppText>
          {subtitle ? (
            <AppText variant="caption" color="secondary">
              {subtitle}
            </AppText>
          ) : null}
          {badge ? <Badge label={badge} /> : null}
        </View>
        {value ? <AppText color="secondary">{value}</AppText> : null}
      </View>
    </>
  );
}

interface ListRowProps extends RowContentProps {
  /** Replaces the chevron of a pressable row. */
  trailing?: ReactNode;
  onPress?: () => void;
}

export function ListRow({ trailing, onPress, ...content }: ListRowProps): ReactElement {
  if (!onPress) {
    return (
      <View style={styles.row}>
        <RowContent {...content} />
        {trailing}
      </View>
    );
  }
  const label = [content.title, content.subtitle, content.badge, content.value].filter(Boolean).join(', ');
  return (
    <Touchable aria-label={label} onPress={() => onPress()} style={styles.row}>
      <RowContent {...content} />
      {trailing ?? <Icon name="chevron-forward" size={18} color="secondary" />}
    </Touchable>
  );
}

type ToggleKind = 'switch' | 'checkbox' | 'radio';

function ToggleIndicator({ kind, isChecked }: { kind: ToggleKind; isChecked: boolean }): ReactElement {
  const color = isChecked ? 'link' : 'outline';
  if (kind === 'radio')
    return <Icon name={isChecked ? 'radio-button-on' : 'radio-button-off'} size={24} color={color} />;
  if (kind === 'checkbox') return <Icon name={isChecked ? 'checkbox' : 'square-outline'} size={24} color={color} />;
  return (
    <View aria-hidden style={styles.indicator}>
      <Switch value={isChecked} />
    </View>
  );
}

interface ToggleRowProps extends RowContentProps {
  kind?: ToggleKind;
  isChecked: boolean;
  onChange: (isChecked: boolean) => void;
}

/** The whole row is the control, for touch and for screen readers. */
export function ToggleRow({ kind = 'switch', isChecked, onChange, ...content }: ToggleRowProps): ReactElement {
  return (
    <Touchable
      role={kind}
      aria-label={content.title}
      aria-checked={isChecked}
      accessibilityHint={[content.subtitle, content.value].filter(Boolean).join(', ')}
      onPress={() => onChange(!isChecked)}
      style={styles.row}
    >
      <RowContent {...content} />
      <ToggleIndicator kind={kind} isChecked={isChecked} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    minHeight: 56,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  // With large text, the value wraps to a line below the titles.
  texts: { flex: 1, flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: SPACING.sm },
  titles: { flexGrow: 1, maxWidth: '100%', gap: 2 },
  wrappingTitles: { flexBasis: '55%' },
  indicator: { pointerEvents: 'none' },
});
