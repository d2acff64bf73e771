import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast from 'react-native-toast-message';
import { sizes, spacing } from '../../styles/theme';
import ToastCard from './ToastCard';

const TOAST_CONFIG = {
  card: ({ props, isVisible, hide }) =>
    props.toast && <ToastCard toast={props.toast} isVisible={isVisible} onHide={hide} />,
};

/** Where toasts are drawn. The library uses the outlet that was mounted last. */
const ToastOutlet = () => {
  const insets = useSafeAreaInsets();
  // The library's own keyboard avoidance works only on iOS.
  const keyboardHeight = useKeyboardState((keyboard) => keyboard.height);
  const bottomOffset = Math.max(keyboardHeight, insets.bottom + sizes.tabBar) + spacing.lg;
  return (
    <Toast
      type="card"
      config={TOAST_CONFIG}
      position="bottom"
      avoidKeyboard={false}
      bottomOffset={bottomOffset}
    />
  );
};

export default ToastOutlet;
