import { Platform, TextInput } from 'react-native';

// A bottom sheet's text input calls this on blur, and react-native-web has it only by its old name.
if (Platform.OS === 'web') {
  Object.assign(TextInput.State, { currentlyFocusedInput: TextInput.State.currentlyFocusedField });
}
