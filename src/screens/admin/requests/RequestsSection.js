import ConfirmationSheet from '../../../components/overlays/ConfirmationSheet';
import PagedList from '../../../components/PagedList';
import CardListSkeleton from '../../../components/states/CardListSkeleton';
import EmptyState from '../../../components/states/EmptyState';
import { PENDING_REQUEST_LIST } from '../../../constants/lists';
import { useAsyncAction } from '../../../hooks/useAsyncAction';
import { usePagedList } from '../../../hooks/usePagedList';
import { useServices } from '../../../hooks/useServices';
import { useSheet } from '../../../hooks/useSheet';
import RequestCard from './RequestCard';

/** `onChange` runs after a request is decided. */
const RequestsSection = ({ onChange }) => {
  const { catalog, showToast } = useServices();
  const list = usePagedList(PENDING_REQUEST_LIST);
  const rejectSheet = useSheet();

  const linkMangaAction = useAsyncAction(
    async (request, manga) => {
      await catalog.approveRequest(request.id, { mangaId: manga.id });
      showToast({ message: `Linked to ${manga.title}` });
      onChange();
    },
    { showsErrorToast: true },
  );

  const rejectRequest = async () => {
    await catalog.rejectRequest(rejectSheet.subject.id);
    showToast({ message: 'Request rejected' });
    onChange();
  };

  return (
    <>
      <PagedList
        list={list}
        renderItem={({ item }) => (
          <RequestCard request={item} onLink={linkMangaAction.run} onReject={rejectSheet.open} />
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
      <ConfirmationSheet
        sheet={rejectSheet}
        title="Reject this request?"
        message={`“${rejectSheet.subject?.title}” will show as rejected to the reader who asked for it.`}
        confirmLabel="Reject request"
        onConfirm={rejectRequest}
      />
    </>
  );
};

export default RequestsSection;
