import { searchRecords } from '@tallybay/domain';
import { t } from 'i18next';
import { useState, type ReactElement } from 'react';

import { Field, PickerButton, type FieldProps } from './Field';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';
import { SheetSearchList } from './SheetSearchList';

export interface SelectOption {
  id: string;
  name: string;
}

interface SelectFieldProps extends FieldProps {
  options: SelectOption[];
  value: string;
  onChange: (id: string) => void;
  isDisabled?: boolean;
}

export function SelectField({
  options,
  value,
  onChange,
  isDisabled,
  ...fieldProps
}: SelectFieldProps): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const [searchText, setSearchText] = useState('');
  const closeSheet = (): void => {
    setIsOpen(false);
    setSearchText('');
  };
  const selectOption = ({ id }: SelectOption): void => {
    onChange(id);
    closeSheet();
  };
  return (
    <Field {...fieldProps}>
      <PickerButton
        label={fieldProps.label}
        valueText={options.find(({ id }) => id === value)?.name ?? t('common.choose')}
        icon="chevron-down"
        hasError={Boolean(fieldProps.error)}
        isDisabled={isDisabled}
        onPress={() => setIsOpen(true)}
      />
      {isOpen && (
        <Sheet title={fieldProps.label} isTall onClose={closeSheet}>
          <SheetSearchList
            searchLabel={t('common.search')}
            searchText={searchText}
            onSearchTextChange={setSearchText}
            source={{ data: searchRecords(options, searchText) }}
            renderItem={(option) => (
              <ListRow
                title={option.name}
                trailingIcon={option.id === value ? 'checkmark' : null}
                onPress={() => selectOption(option)}
              />
            )}
          />
        </Sheet>
      )}
    </Field>
  );
}
