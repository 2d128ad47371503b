import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { AppText, Column, type IconName, IconTile } from '../../../components/ui';
import { SPACING, type Tone } from '../../../theme';

interface ScreenIntroProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  message: string;
}

export function ScreenIntro({ icon, tone, title, message }: ScreenIntroProps): ReactElement {
  return (
    <Column gap="sm" style={styles.intro}>
      <IconTile name={icon} tone={tone} size={56} />
      <AppText role="heading" variant="figure" align="center">
        {title}
      </AppText>
      <AppText color="secondary" align="center" style={styles.message}>
        {message}
      </AppText>
    </Column>
  );
}

const styles = StyleSheet.create({
  intro: { alignItems: 'center', padding: SPACING.sm },
  message: { alignSelf: 'stretch' },
});
