import { useRefocusListener } from './useRefocusListener';
import { useRequest } from './useRequest';
import { useServices } from './useServices';

const EMPTY_SUMMARY = { pendingRequestCount: 0, reportedReviewCount: 0 };

export const useAdminSummary = () => {
  const { moderation } = useServices();
  const { data = EMPTY_SUMMARY, reloadData } = useRequest(moderation.fetchSummary);
  useRefocusListener(reloadData);
  return { ...data, reloadSummary: reloadData };
};
