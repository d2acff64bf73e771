import { errorCodes, pick } from '@react-native-documents/picker';

/** Returns a FormData file value, or null if the user cancels. */
export const pickFile = async () => {
  try {
    // No type filter: Android's document providers disagree on the MIME types of .gz and .csv, and
    // the server detects the format from the content.
    const [{ uri, name }] = await pick();
    return { uri, name: name ?? 'list', type: 'application/octet-stream' };
  } catch (error) {
    if (error.code === errorCodes.OPERATION_CANCELED) {
      return null;
    }
    throw error;
  }
};
