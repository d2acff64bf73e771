import { noop } from 'es-toolkit';
import { useState } from 'react';
import { Modal, Pressable, StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { colors } from '../../styles/theme';
import SheetPanel from './SheetPanel';
import ToastOutlet from './ToastOutlet';

/** Closes by backdrop, drag or Android back. Without `onClose` it cannot be dismissed. */
const BottomSheet = ({ isOpen, onClose, children }) => {
  // The content stays mounted while the modal fades out. The key resets it on each opening.
  const [opening, setOpening] = useState({ isOpen, key: 0 });
  if (isOpen !== opening.isOpen) {
    setOpening({ isOpen, key: isOpen ? opening.key + 1 : opening.key });
  }

  return (
    <Modal
      visible={isOpen}
      transparent
      animationType="fade"
      statusBarTranslucent
      navigationBarTranslucent
      onRequestClose={onClose ?? noop}
    >
      {/* A modal is a separate native window, with its own gesture root and toast outlet. */}
      <GestureHandlerRootView style={styles.backdrop}>
        {onClose && (
          <Pressable
            role="button"
            aria-label="Dismiss sheet"
            onPress={onClose}
            style={styles.dismissArea}
          />
        )}
        <SheetPanel key={opening.key} isOpen={isOpen} onClose={onClose}>
          {children}
        </SheetPanel>
        {isOpen && <ToastOutlet />}
      </GestureHandlerRootView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: colors.backdrop },
  dismissArea: { flex: 1 },
});

export default BottomSheet;
