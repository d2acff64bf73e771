import { useEffect, useRef, useState } from 'react';
import { logUnexpectedError } from '../services/api/ApiError';
import { getErrorMessage } from '../utils/getErrorMessage';
import { useServices } from './useServices';

/**
 * Tracks a user-started `action`. `run` ignores calls while the action is running, and reports a
 * failure in `errorMessage`, or in a toast with `showsErrorToast` or after the component has
 * unmounted.
 */
export const useAsyncAction = (action, { showsErrorToast = false } = {}) => {
  const { showToast } = useServices();
  const [isRunning, setIsRunning] = useState(false);
  const [hasSucceeded, setHasSucceeded] = useState(false);
  const [errorMessage, setErrorMessage] = useState(null);
  // A second press can arrive before the state update renders.
  const isRunningRef = useRef(false);
  const isMountedRef = useRef(false);

  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  const run = async (...parameters) => {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setErrorMessage(null);
    try {
      await action(...parameters);
      setHasSucceeded(true);
    } catch (error) {
      logUnexpectedError(error);
      const message = getErrorMessage(error.code);
      if (showsErrorToast || !isMountedRef.current) {
        showToast({ tone: 'danger', message });
      } else {
        setErrorMessage(message);
      }
    } finally {
      isRunningRef.current = false;
      setIsRunning(false);
    }
  };

  return { run, isRunning, hasSucceeded, errorMessage };
};
