import { type ReactElement, useState } from 'react';
import { type IconName, ListCard, ListRow, Sheet, ToggleRow } from '../../../components/ui';

interface ChoiceRowProps<Value> {
  title: string;
  icon: IconName;
  options: { value: Value; label: string; description?: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

/** Shows the current option, and opens a sheet with all of them. */
export function ChoiceRow<Value extends string>({
  title,
  icon,
  options,
  value,
  onChange,
}: ChoiceRowProps<Value>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const selectedOption = options.find((option) => option.value === value);

  function selectValue(selectedValue: Value): void {
    setIsOpen(false);
    onChange(selectedValue);
  }

  return (
    <>
      <ListRow icon={icon} title={title} value={selectedOption?.label} onPress={() => setIsOpen(true)} />
      {isOpen && (
        <Sheet title={title} onDismiss={() => setIsOpen(false)}>
          <ListCard>
            {options.map((option) => (
              <ToggleRow
                key={option.value}
                kind="radio"
                title={option.label}
                subtitle={option.description}
                isChecked={option === selectedOption}
                onChange={() => selectValue(option.value)}
              />
            ))}
          </ListCard>
        </Sheet>
      )}
    </>
  );
}
