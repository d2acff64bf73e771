import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import DiscardChangesSheet from '../../components/form/DiscardChangesSheet';
import TextBox from '../../components/form/TextBox';
import IconBullet from '../../components/IconBullet';
import Screen from '../../components/layout/Screen';
import ScrollContent from '../../components/layout/ScrollContent';
import Section from '../../components/layout/Section';
import StackHeader from '../../components/layout/StackHeader';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';

const ImportListScreen = ({ navigation }) => {
  const { files, listTransfer } = useServices();
  const [pastedText, setPastedText] = useState('');
  const hasPastedText = pastedText.trim() !== '';
  const isFocused = useIsFocused();

  const openPreview = (preview) => {
    if (navigation.isFocused()) {
      navigation.navigate('ImportPreview', { preview });
    }
  };

  const previewFileAction = useAsyncAction(async () => {
    const file = await files.pickFile();
    if (file) {
      openPreview(await listTransfer.previewFile(file));
    }
  });

  const previewTextAction = useAsyncAction(async () => {
    openPreview(await listTransfer.previewText(pastedText));
  });

  return (
    <Screen>
      <StackHeader title="Import a list" />
      <ScrollContent>
        <AppText color="textMuted">
          Bring over the manga you've finished. You'll check the matches before anything is added.
        </AppText>
        <Card>
          <IconBullet icon="file-document-outline">
            A MyAnimeList manga export (.xml or .xml.gz), or a CSV from Atogaki.
          </IconBullet>
          {previewFileAction.errorMessage && <Notice message={previewFileAction.errorMessage} />}
          <Button
            isLarge
            variant="primary"
            label="Choose a file"
            isBusy={previewFileAction.isRunning}
            onPress={previewFileAction.run}
          />
        </Card>
        <Section label="Or paste titles">
          <Card>
            <TextBox
              multiline
              aria-label="Titles, one per line"
              placeholder="One title per line"
              autoCorrect={false}
              onChangeText={setPastedText}
              style={styles.textBox}
            />
            {previewTextAction.errorMessage && <Notice message={previewTextAction.errorMessage} />}
            <Button
              isLarge
              label="Find these titles"
              isDisabled={!hasPastedText}
              isBusy={previewTextAction.isRunning}
              onPress={previewTextAction.run}
            />
          </Card>
        </Section>
      </ScrollContent>
      <DiscardChangesSheet hasChanges={hasPastedText && isFocused} />
    </Screen>
  );
};

const styles = StyleSheet.create({
  textBox: { height: 160 },
});

export default ImportListScreen;
