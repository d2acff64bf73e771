import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { useDebounce } from 'use-debounce';
import Cover from '../../../components/manga/Cover';
import Notice from '../../../components/Notice';
import { isCoverUrl } from './mangaFormValues';

// Avoids an image request for each partial address.
const URL_DEBOUNCE_MS = 500;

const CoverPreview = ({ control }) => {
  const { title, coverUrl: typedUrl } = useWatch({ control });
  const [coverUrl] = useDebounce(typedUrl.trim(), URL_DEBOUNCE_MS);
  const [failedUrl, setFailedUrl] = useState(null);

  return (
    <>
      <Cover
        size="large"
        title={title.trim()}
        coverUrl={isCoverUrl(coverUrl) ? coverUrl : null}
        onImageError={() => setFailedUrl(coverUrl)}
        style={styles.cover}
      />
      {failedUrl === coverUrl && (
        <Notice
          color="warning"
          icon="image-off-outline"
          message="That image didn't load. Readers would see this cover instead."
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  cover: { alignSelf: 'center' },
});

export default CoverPreview;
