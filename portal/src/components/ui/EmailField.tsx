import { TextInput, type TextInputProps } from '@mantine/core';
import type { ReactElement } from 'react';

/** Not `type="email"`, for which Chromium converts a domain such as "blåbær.no" to Punycode. */
export function EmailField(props: TextInputProps): ReactElement {
  return <TextInput inputMode="email" autoCapitalize="none" spellCheck={false} {...props} />;
}
