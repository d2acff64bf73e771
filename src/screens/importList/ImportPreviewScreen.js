import { FlashList } from '@shopify/flash-list';
import { xor } from 'es-toolkit';
import { useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Screen from '../../components/layout/Screen';
import StackHeader from '../../components/layout/StackHeader';
import { useBottomPadding } from '../../components/layout/useBottomPadding';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useReadMangaIds } from '../../hooks/useReadEntries';
import { useServices } from '../../hooks/useServices';
import { spacing } from '../../styles/theme';
import { formatQuantity } from '../../utils/text';
import { buildPreviewRows } from './buildPreviewRows';
import PreviewRow from './PreviewRow';
import PreviewSummary from './PreviewSummary';

const describeImport = (addedCount) =>
  addedCount > 0
    ? `Added ${formatQuantity(addedCount, 'title')} to Mine`
    : 'Those titles are already in Mine';

const ImportPreviewScreen = ({ navigation, route }) => {
  const { preview } = route.params;
  const { listTransfer, showToast } = useServices();
  const readMangaIds = useReadMangaIds();
  const rows = useMemo(() => buildPreviewRows(preview), [preview]);
  const [selectedIds, setSelectedIds] = useState(() =>
    preview.matchedManga.map((manga) => manga.id).filter((id) => !readMangaIds.has(id)),
  );

  const toggleManga = (mangaId) => setSelectedIds((ids) => xor(ids, [mangaId]));

  const addTitlesAction = useAsyncAction(async () => {
    showToast({ message: describeImport(await listTransfer.addTitles(selectedIds)) });
    if (navigation.isFocused()) {
      navigation.popTo('Tabs', { screen: 'Mine' });
    }
  });

  return (
    <Screen>
      <StackHeader title="Import a list" />
      <FlashList
        data={rows}
        keyExtractor={(row) => row.id}
        getItemType={(row) => row.type}
        renderItem={({ item }) => (
          <PreviewRow
            row={item}
            selectedIds={selectedIds}
            readMangaIds={readMangaIds}
            onToggle={toggleManga}
          />
        )}
        ListHeaderComponent={<PreviewSummary preview={preview} />}
        contentContainerStyle={styles.list}
      />
      <View style={[styles.footer, useBottomPadding()]}>
        {addTitlesAction.errorMessage && <Notice message={addTitlesAction.errorMessage} />}
        <Button
          isLarge
          variant="primary"
          label={`Add ${formatQuantity(selectedIds.length, 'title')}`}
          isDisabled={selectedIds.length === 0}
          isBusy={addTitlesAction.isRunning}
          onPress={addTitlesAction.run}
        />
      </View>
    </Screen>
  );
};

const styles = StyleSheet.create({
  list: { paddingHorizontal: spacing.screenEdge },
  footer: { gap: spacing.md, paddingTop: spacing.md, paddingHorizontal: spacing.screenEdge },
});

export default ImportPreviewScreen;
