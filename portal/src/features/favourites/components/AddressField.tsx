import { Combobox, Group, Text, TextInput, type TextInputProps, useCombobox } from '@mantine/core';
import { type Place, searchFavourites } from '@veilogg/domain/favourites';
import { type ChangeEvent, type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoLocationOutline, IoStarOutline } from 'react-icons/io5';
import { useAccount } from '../../account/hooks/use-account';
import { useAddressSearch } from '../hooks/use-address-search';

const MAX_FAVOURITE_COUNT = 3;

interface AddressFieldProps extends Omit<TextInputProps, 'value' | 'onChange'> {
  value: Place;
  onChange: (place: Place) => void;
}

/** Offers favourites and addresses while the user types. Only a chosen one has coordinates. */
export function AddressField({ value, onChange, description, ...inputProps }: AddressFieldProps): ReactElement {
  const { t } = useTranslation('favourites');
  const { favourites } = useAccount();
  const combobox = useCombobox();
  const [typedText, setTypedText] = useState('');
  const { data: addresses = [], isError } = useAddressSearch(typedText);
  const options: (Place & { name?: string })[] = [
    ...searchFavourites(favourites, typedText).slice(0, MAX_FAVOURITE_COUNT),
    ...addresses,
  ];

  function handleChange({ currentTarget }: ChangeEvent<HTMLInputElement>): void {
    onChange({ address: currentTarget.value, lat: null, lng: null });
    setTypedText(currentTarget.value);
    combobox.openDropdown();
    combobox.resetSelectedOption();
  }

  function selectOption(optionIndex: string): void {
    const option = options[Number(optionIndex)];
    if (option) onChange({ address: option.address, lat: option.lat, lng: option.lng });
    combobox.closeDropdown();
  }

  return (
    <Combobox store={combobox} shadow="md" keepMounted={false} onOptionSubmit={selectOption}>
      <Combobox.Target withExpandedAttribute>
        <TextInput
          {...inputProps}
          role="combobox"
          placeholder={t('addressPlaceholder')}
          description={isError ? t('searchUnavailable') : description}
          value={value.address}
          onChange={handleChange}
          onBlur={() => combobox.closeDropdown()}
        />
      </Combobox.Target>
      <Combobox.Dropdown hidden={options.length === 0}>
        <Combobox.Options aria-label={t('addressOptions')} mah={260} style={{ overflowY: 'auto' }}>
          {options.map(({ name, address }, index) => (
            <Combobox.Option key={index} value={String(index)}>
              <Group gap="xs" wrap="nowrap">
                {name ? <IoStarOutline aria-hidden /> : <IoLocationOutline aria-hidden />}
                <Text inherit truncate>
                  {name ? `${name} · ${address}` : address}
                </Text>
              </Group>
            </Combobox.Option>
          ))}
        </Combobox.Options>
      </Combobox.Dropdown>
    </Combobox>
  );
}
