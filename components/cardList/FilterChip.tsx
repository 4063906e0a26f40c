import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { Chip } from '../Chip';
import { Dialog } from '../dialogs/Dialog';
import { DialogOption } from '../dialogs/DialogOption';

interface FilterChipProps<T extends string> {
  name: string;
  options: readonly T[];
  /** Without it, each option is its own label. */
  labels?: Record<T, string>;
  values: readonly T[];
  onChange: (values: T[]) => void;
}

/** A chip that shows one filter, and opens its checkbox list. */
export function FilterChip<T extends string>({
  name,
  options,
  labels,
  values,
  onChange,
}: FilterChipProps<T>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const valueLabels = values.map((value) => labels?.[value] ?? value);

  function toggleValue(value: T): void {
    onChange(
      values.includes(value) ? values.filter((other) => other !== value) : [...values, value],
    );
  }

  function closeDialog(): void {
    setIsOpen(false);
  }

  function clearValues(): void {
    onChange([]);
    closeDialog();
  }

  return (
    <>
      <Chip
        label={values.length > 1 ? `${name} · ${values.length}` : (valueLabels[0] ?? name)}
        aria-label={`${name} filter: ${valueLabels.join(', ') || 'any'}`}
        trailingIcon="chevron-down"
        isSelected={values.length > 0}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Dialog
          title={`Filter by ${name.toLowerCase()}`}
          onDismiss={closeDialog}
          buttons={[
            { label: 'Clear', onPress: clearValues },
            { label: 'Done', variant: 'primary', onPress: closeDialog },
          ]}
        >
          <View>
            {options.map((option) => (
              <DialogOption
                key={option}
                role="checkbox"
                aria-checked={values.includes(option)}
                label={labels?.[option] ?? option}
                icon={values.includes(option) ? 'check-square' : 'square'}
                onPress={() => toggleValue(option)}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}
