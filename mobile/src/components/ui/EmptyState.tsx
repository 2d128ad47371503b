import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { SPACING, type Tone } from '../../theme';
import { AppText } from './AppText';
import type { Action } from './Banner';
import { Button } from './Button';
import { type IconName, IconTile } from './Icon';
import { Column } from './Layout';

interface EmptyStateProps {
  icon: IconName;
  message: string;
  title?: string;
  tone?: Tone;
  action?: Action;
}

export function EmptyState({ icon, message, title, tone, action }: EmptyStateProps): ReactElement {
  return (
    <Column style={styles.container}>
      <IconTile name={icon} tone={tone} size={64} />
      {title ? (
        <AppText role="heading" variant="heading" align="center">
          {title}
        </AppText>
      ) : null}
      <AppText color="secondary" align="center">
        {message}
      </AppText>
      {action && <Button variant="secondary" {...action} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', padding: SPACING.xl },
});
