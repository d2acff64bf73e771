import { Platform } from 'react-native';

// iOS has no trait for "tab", so VoiceOver would not announce the element as a control.
export const TAB_ROLE = Platform.select({ ios: 'button', default: 'tab' });
