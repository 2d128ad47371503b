import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Screen } from '../../../components/ui';
import type { ScreenProps } from '../../../navigation/navigation.types';
import { CodeForm } from '../components/CodeForm';
import { useSignInWithCode } from '../hooks/use-auth-mutations';

export function EnterCodeScreen({ route, navigation }: ScreenProps<'EnterCode'>): ReactElement {
  const { t } = useTranslation('auth');
  const { email } = route.params;
  const verification = useSignInWithCode(email);
  return (
    <Screen title={t('signIn.withCode')}>
      <CodeForm
        email={email}
        submitLabel={t('signIn.submit')}
        verification={verification}
        onChangeAddress={navigation.goBack}
      />
    </Screen>
  );
}
