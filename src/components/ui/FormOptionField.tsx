import { type ReactElement, useState } from 'react';

import { type FormFieldBinding, getFieldError } from './FormTextField';
import { OptionSheet, type SheetOption } from './OptionSheet';
import { SelectField } from './SelectField';

interface FormOptionFieldProps<Values> extends FormFieldBinding<Values> {
  label: string;
  options: readonly SheetOption[];
}

/** A SelectField and its OptionSheet, bound to a Formik field. */
export function FormOptionField<Values>({
  form,
  name,
  label,
  options,
}: FormOptionFieldProps<Values>): ReactElement {
  const [isOpen, setIsOpen] = useState(false);
  const { value } = form.getFieldMeta<string>(name);
  const selectedOption = options.find((option) => option.value === value);
  return (
    <>
      <SelectField
        label={label}
        value={selectedOption?.label ?? value}
        leading={selectedOption?.leading}
        error={getFieldError({ form, name })}
        onPress={() => setIsOpen(true)}
      />
      <OptionSheet
        isOpen={isOpen}
        onClose={() => setIsOpen(false)}
        title={label}
        options={options}
        selected={value}
        onSelect={(selectedValue) => void form.setFieldValue(name, selectedValue)}
      />
    </>
  );
}
