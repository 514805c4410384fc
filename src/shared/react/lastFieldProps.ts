import type { TextInputProps } from 'react-native';

/** For a form field that no other one follows: its return key closes the keyboard. */
export const lastFieldProps = {
  returnKeyType: 'done',
  submitBehavior: 'blurAndSubmit',
  onSubmitEditing: undefined,
} satisfies TextInputProps;
