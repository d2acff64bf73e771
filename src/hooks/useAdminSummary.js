import { useCallback } from 'react';
import { useRefocusListener } from './useRefocusListener';
import { useRequest } from './useRequest';
import { useServices } from './useServices';

const EMPTY_SUMMARY = { pendingRequestCount: 0, reportedReviewCount: 0 };

export const useAdminSummary = () => {
  const { api } = useServices();
  const { data = EMPTY_SUMMARY, reloadData } = useRequest(
    useCallback(() => api.GET('/admin/summary'), [api]),
  );
  useRefocusListener(reloadData);
  return { ...data, reloadSummary: reloadData };
};
