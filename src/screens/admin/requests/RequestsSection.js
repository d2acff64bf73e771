import ConfirmationSheet from '../../../components/overlays/ConfirmationSheet';
import PagedList from '../../../components/PagedList';
import CardListSkeleton from '../../../components/states/CardListSkeleton';
import EmptyState from '../../../components/states/EmptyState';
import { PENDING_REQUEST_LIST } from '../../../constants/lists';
import { usePagedList } from '../../../hooks/usePagedList';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import RequestCard from './RequestCard';

/** `onChange` runs after a request is decided. */
const RequestsSection = ({ onChange }) => {
  const { catalog, showToast } = useServices();
  const list = usePagedList(PENDING_REQUEST_LIST);
  const decisionSheet = useSheet();

  const confirmDecision = ({ decideRequest, successMessage, ...confirmationProps }) =>
    decisionSheet.open({
      ...confirmationProps,
      onConfirm: async () => {
        await decideRequest().finally(onChange);
        showToast({ message: successMessage });
      },
    });

  const confirmLink = (request, manga) =>
    confirmDecision({
      title: 'Link this request?',
      message: `The reader who asked for “${request.title}” will be pointed to ${manga.title}.`,
      confirmLabel: 'Link request',
      isDestructive: false,
      decideRequest: () => catalog.approveRequest(request.id, { mangaId: manga.id }),
      successMessage: 'Request linked',
    });

  const confirmRejection = (request) =>
    confirmDecision({
      title: 'Reject this request?',
      message: `“${request.title}” will show as rejected to the reader who asked for it.`,
      confirmLabel: 'Reject request',
      decideRequest: () => catalog.rejectRequest(request.id),
      successMessage: 'Request rejected',
    });

  return (
    <>
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <RequestCard request={item} onLink={confirmLink} onReject={confirmRejection} />
        )}
        skeleton={<CardListSkeleton />}
        emptyState={
          <EmptyState
            icon="inbox-outline"
            title="No requests waiting."
            message="Titles that readers ask for appear here."
          />
        }
      />
      <ConfirmationSheet sheet={decisionSheet} {...decisionSheet.subject} />
    </>
  );
};

export default RequestsSection;
