import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { AppText, Banner, Column, Logo, Row, Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { useSessionState } from '../../../providers/session-context';
import { SPACING } from '../../../theme';
import { SignInForm } from '../components/SignInForm';

export function SignInScreen({ navigation }: ScreenProps<'SignIn'>): ReactElement {
  const { t } = useTranslation('auth');
  const state = useSessionState();
  const { reason, email = '' } = state.status === 'signedOut' ? state : {};

  useEffect(() => {
    if (reason === 'wrongAddress') navigation.navigate('Register', { email });
  }, [navigation, reason, email]);

  return (
    <Screen>
      <Column style={styles.content}>
        <Column gap="sm" style={styles.brand}>
          <Row>
            <Logo size={48} />
            <AppText role="heading" variant="title">
              Veilogg
            </AppText>
          </Row>
          <AppText color="secondary" align="center">
            {t('signIn.tagline')}
          </AppText>
        </Column>
        {reason === 'expired' && <Banner tone="warning" message={t('signIn.expired')} />}
        {reason === 'deleted' && <Banner message={t('signIn.deleted')} />}
        <SignInForm initialEmail={email} />
      </Column>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, justifyContent: 'center' },
  brand: { alignItems: 'center', paddingVertical: SPACING.sm },
});
