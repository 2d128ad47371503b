import { LIMITS } from '@veilogg/domain/validation';
import { type ComponentProps, type ReactElement, useState } from 'react';
import type { FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { IconButton, TextField } from '../../../components/ui';

type FieldProps<Values extends FieldValues> = Omit<ComponentProps<typeof TextField<Values>>, 'label'>;

export function EmailField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField
      label={t('fields.email')}
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="next"
      submitBehavior="submit"
      {...props}
    />
  );
}

type PasswordFieldProps<Values extends FieldValues> = FieldProps<Values> & { label: string; isNew?: boolean };

export function PasswordField<Values extends FieldValues>({
  isNew,
  ...props
}: PasswordFieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  const [isVisible, setIsVisible] = useState(false);
  return (
    <TextField
      hint={isNew ? t('fields.passwordHint', { minLength: LIMITS.minPasswordLength }) : undefined}
      secureTextEntry={!isVisible}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      trailing={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={t(isVisible ? 'fields.hidePassword' : 'fields.showPassword')}
          color="secondary"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}

export function CodeField<Values extends FieldValues>(props: FieldProps<Values>): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <TextField label={t('fields.code')} isLarge autoFocus inputMode="numeric" autoComplete="one-time-code" {...props} />
  );
}
