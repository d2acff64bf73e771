// Files and whole lists take longer to transfer than the standard timeout allows.
const TRANSFER_TIMEOUT_MS = 60_000;
const BYTE_ORDER_MARK = '\uFEFF';

/** Import and export of the read list. */
export const createListTransferService = ({ api, files, readListLoader }) => {
  /** @returns {Promise<import('./api/generated/types').ImportPreview>} */
  const requestPreview = async (body) => {
    const { data } = await api.POST('/import-previews', { body, timeoutMs: TRANSFER_TIMEOUT_MS });
    return data;
  };

  const previewText = (text) => requestPreview({ text });

  const previewFile = (file) => {
    const formData = new FormData();
    formData.append('file', file);
    return requestPreview(formData);
  };

  /** @returns {Promise<number>} How many titles were new to the list. */
  const addTitles = async (mangaIds) => {
    const { data } = await api.POST('/read-entries', {
      body: { mangaIds },
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    readListLoader.loadReadList();
    return data.addedCount;
  };

  const exportList = async () => {
    const { data: csv } = await api.GET('/me/export', {
      parseAs: 'text',
      timeoutMs: TRANSFER_TIMEOUT_MS,
    });
    // Decoding drops the byte order mark on some platforms, and Excel needs it to read UTF-8.
    const text = csv.startsWith(BYTE_ORDER_MARK) ? csv : BYTE_ORDER_MARK + csv;
    await files.shareFile({ name: 'atogaki-list.csv', mimeType: 'text/csv', text });
  };

  return { previewText, previewFile, addTitles, exportList };
};
