import { useCallback, useEffect, useState } from 'react';
import { logUnexpectedError } from '../services/api/ApiError';
import { useSyncListener } from './useSyncListener';

/**
 * Runs `sendRequest`, which must keep its identity between renders, on mount and on each sync.
 * `data` keeps the last successful result when a later request fails.
 */
export const useRequest = (sendRequest) => {
  const [result, setResult] = useState({ data: undefined, error: null });

  const reloadData = useCallback(
    () =>
      sendRequest().then(
        ({ data }) => setResult({ data, error: null }),
        (error) => {
          logUnexpectedError(error);
          setResult(({ data }) => ({ data, error }));
        },
      ),
    [sendRequest],
  );

  useEffect(() => {
    reloadData();
  }, [reloadData]);
  useSyncListener(reloadData);

  return { ...result, reloadData };
};
