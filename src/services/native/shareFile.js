/* global btoa, TextEncoder -- built into Hermes */
import Share from 'react-native-share';

const encodeUtf8AsBase64 = (text) => {
  const bytes = new TextEncoder().encode(text);
  return btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
};

export const shareFile = async ({ name, mimeType, text }) => {
  await Share.open({
    // The singular `url` and `filename` options append a second extension on Android.
    urls: [`data:${mimeType};base64,${encodeUtf8AsBase64(text)}`],
    filenames: [name],
    // The library's Android FileProvider covers the internal cache, but not the external one.
    useInternalStorage: true,
    failOnCancel: false,
  });
};
