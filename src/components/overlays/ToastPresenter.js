import { useEffect } from 'react';
import { AccessibilityInfo } from 'react-native';
import Toast from 'react-native-toast-message';
import { useStore } from 'zustand';
import { useServices } from '../../hooks/useServices';
import ToastOutlet from './ToastOutlet';

const VISIBLE_MS = 5000;
const SHOW_DELAY_MS = 100;

/** Shows each toast passed to `services.showToast({ message, tone?, action? })`. */
const ToastPresenter = () => {
  const toast = useStore(useServices().toastStore, (state) => state.toast);

  useEffect(() => {
    if (!toast) {
      return undefined;
    }
    // Deferred, so that a sheet closed by the same action has removed its outlet first.
    const timer = setTimeout(() => {
      Toast.show({ props: { toast }, visibilityTime: VISIBLE_MS });
      AccessibilityInfo.announceForAccessibility(toast.message);
    }, SHOW_DELAY_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  return <ToastOutlet />;
};

export default ToastPresenter;
