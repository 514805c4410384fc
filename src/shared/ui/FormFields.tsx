// Fields bound to react-hook-form. The keyboard's Next key moves to the following field.
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { KeyboardController } from 'react-native-keyboard-controller';

import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';
import type { NumberRange } from '../units/units';

type Binding<Values extends FieldValues, Output> = {
  control: Control<Values, unknown, Output>;
  name: FieldPath<Values>;
};

export const nextFieldProps = {
  returnKeyType: 'next',
  submitBehavior: 'submit',
  onSubmitEditing: () => KeyboardController.setFocusTo('next'),
} as const;

/** For a field that no other one follows: its return key closes the keyboard. */
export const lastFieldProps = {
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  onSubmitEditing: undefined,
} as const;

/** A required name. */
export function FormNameField<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Binding<Values, Output> & TextFieldProps) {
  const { t } = useTranslation();
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...nextFieldProps}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.invalid ? t('common.field.nameRequired') : undefined}
    />
  );
}

type FormNumberFieldProps = Omit<NumberFieldProps, 'value' | 'onChange' | 'violatedRange'> & {
  /** The range that the schema enforces, for the error message. */
  range: NumberRange;
  /** Translates the message of a schema's own (`custom`) issue. */
  translateIssue?: (message: string) => string;
  /** Called after the user has changed the value. */
  onEdited?: () => void;
};

export function FormNumberField<Values extends FieldValues, Output>({
  control,
  name,
  range,
  translateIssue,
  onEdited,
  ...props
}: Binding<Values, Output> & FormNumberFieldProps) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  const customMessage = error?.type === 'custom' ? error.message : undefined;
  return (
    <NumberField
      {...nextFieldProps}
      {...props}
      ref={ref}
      value={value}
      onChange={(nextValue) => {
        onChange(nextValue);
        onEdited?.();
      }}
      onBlur={onBlur}
      violatedRange={error && range}
      error={customMessage && translateIssue?.(customMessage)}
    />
  );
}
