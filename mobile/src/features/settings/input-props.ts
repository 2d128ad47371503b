import type { TextInputProps } from 'react-native';
import { NEXT_INPUT_PROPS } from '../../components/ui';

const NAME_PROPS = { ...NEXT_INPUT_PROPS, autoCapitalize: 'words', autoCorrect: false } as const;

/** The keyboard and autofill settings of the fields that both Settings and Onboarding show. */
export const INPUT_PROPS = {
  personName: { ...NAME_PROPS, autoComplete: 'name' },
  postalAddress: { ...NAME_PROPS, autoComplete: 'postal-address', textContentType: 'fullStreetAddress' },
  organisationName: { ...NAME_PROPS, textContentType: 'organizationName' },
  regNo: { autoComplete: 'off', autoCapitalize: 'characters', autoCorrect: false, placeholder: 'AB 12345' },
  // Autofill would offer the driver's own address.
  recipientEmail: { autoComplete: 'off', autoCapitalize: 'none', autoCorrect: false, inputMode: 'email' },
  rate: { inputMode: 'decimal', selectTextOnFocus: true },
} as const satisfies Record<string, TextInputProps>;
