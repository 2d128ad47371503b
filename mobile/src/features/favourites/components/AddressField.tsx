import type { Place } from '@veilogg/domain/favourites';
import type { Favourite } from '@veilogg/domain/records';
import { type ReactElement, useState } from 'react';
import { type FieldValues, useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
import { AppTextInput, ClearButton, type ControlProps, useKeyboardClearance } from '../../../components/ui';
import { AddressSuggestions } from './AddressSuggestions';

/** Room for the first suggestions above the keyboard. */
const SUGGESTIONS_CLEARANCE = 150;

interface AddressFieldProps<Values extends FieldValues> extends ControlProps<Values> {
  label: string;
  hint?: string;
  placeholder?: string;
  /** Suggested before the server's addresses, and offline too. */
  favourites?: Favourite[];
  onPick?: (place: Place) => void;
}

/** Edits a `Place`. Typing clears its coordinates; choosing a suggestion sets them. */
export function AddressField<Values extends FieldValues>(props: AddressFieldProps<Values>): ReactElement {
  const { control, name, label, hint, placeholder, favourites = [], onPick } = props;
  const {
    field: { value, onChange, ref },
    fieldState,
  } = useController({ control, name });
  const place: Place = value;
  const [isFocused, setIsFocused] = useState(false);
  // Suggestions outlast the focus, because closing the keyboard is a way to see more of them.
  const [isEditing, setIsEditing] = useState(false);
  const isSuggesting = isEditing && (place.lat === null || place.address === '');
  useKeyboardClearance(SUGGESTIONS_CLEARANCE, isFocused);

  function handleFocus(): void {
    setIsFocused(true);
    setIsEditing(true);
  }

  function handleText(address: string): void {
    setIsEditing(true);
    onChange({ address, lat: null, lng: null });
  }

  function handlePick({ address, lat, lng }: Place): void {
    Keyboard.dismiss();
    setIsEditing(false);
    onChange({ address, lat, lng });
    onPick?.({ address, lat, lng });
  }

  return (
    <AppTextInput
      ref={ref}
      label={label}
      hint={hint}
      placeholder={placeholder}
      errorMessage={fieldState.error?.message}
      value={place.address}
      onChange={handleText}
      onFocus={handleFocus}
      onBlur={() => setIsFocused(false)}
      autoComplete="off"
      autoCorrect={false}
      trailing={isEditing && place.address !== '' && <ClearButton onPress={() => handleText('')} />}
      suggestions={
        isSuggesting && <AddressSuggestions query={place.address} favourites={favourites} onPick={handlePick} />
      }
    />
  );
}
