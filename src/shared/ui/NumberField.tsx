import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField, type TextFieldProps } from './TextField';
import { useFormatter } from '../units/FormatterContext';
import {
  formatNumberInput,
  getInputScale,
  isAmbiguousNumberInput,
  parseNumberInput,
  type Quantity,
} from '../units/numberInput';
import type { NumberRange } from '../units/units';

export type NumberFieldProps = Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> & {
  quantity: Quantity;
  /** In stored units (mm, kg). null is an empty field, and NaN is text that is not a number. */
  value: number | null;
  /** Called only when the user types, so a value that is merely shown is never rounded. */
  onChange: (value: number | null) => void;
  /** When set, the value is invalid and the field says that it must be in this range. */
  violatedRange?: NumberRange;
};

/** Shows and reads a stored value in the user's unit. */
export function NumberField(props: NumberFieldProps) {
  const { quantity, value, onChange, violatedRange, error, ...fieldProps } = props;
  const { t } = useTranslation();
  const formatter = useFormatter();
  const { decimalSeparator } = formatter;
  const scale = getInputScale(quantity, formatter);
  const [typed, setTyped] = useState<{ text: string; value: number | null } | null>(null);
  const text =
    typed && Object.is(typed.value, value)
      ? typed.text
      : formatNumberInput(value, scale, decimalSeparator);

  function handleChangeText(nextText: string) {
    const typedNumber = parseNumberInput(nextText, decimalSeparator);
    const nextValue = typedNumber === null ? null : scale.convertToStored(typedNumber);
    setTyped({ text: nextText, value: nextValue });
    onChange(nextValue);
  }

  function describeRange({ min, max }: NumberRange): string {
    if (isAmbiguousNumberInput(text, decimalSeparator)) {
      return t('common.field.ambiguousNumber', { separator: decimalSeparator });
    }
    const formatLimit = (limit: number) =>
      formatter.formatNumber(limit / scale.storedPerUnit, scale.fractionDigits);
    return t(quantity === 'count' ? 'common.field.wholeNumber' : 'common.field.outOfRange', {
      min: formatLimit(min),
      max: [formatLimit(max), scale.unit].filter(Boolean).join('\u00A0'),
    });
  }

  return (
    <TextField
      unit={scale.unit}
      inputMode={quantity === 'count' ? 'numeric' : 'decimal'}
      selectTextOnFocus
      {...fieldProps}
      value={text}
      error={error ?? (violatedRange && describeRange(violatedRange))}
      onChangeText={handleChangeText}
      onBlur={(event) => {
        // Shows the stored value, such as a length rounded to whole millimeters.
        if (!Number.isNaN(value)) setTyped(null);
        fieldProps.onBlur?.(event);
      }}
    />
  );
}
