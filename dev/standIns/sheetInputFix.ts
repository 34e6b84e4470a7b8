import { TextInput } from 'react-native';

// The bottom sheet's text input calls a method that react-native-web still has under its old name.
const state = TextInput.State as unknown as Record<string, unknown>;
state.currentlyFocusedInput = state.currentlyFocusedField;
