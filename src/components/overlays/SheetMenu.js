import { useState } from 'react';
import { View } from 'react-native';
import Button from '../Button';
import MenuRow from '../MenuRow';

/**
 * Sheet content that lists `items`, each `{ label, icon, isDestructive?, content }`. Choosing an
 * item shows its `content` in the same sheet, because iOS cannot present two modals at once.
 */
const SheetMenu = ({ items, onClose }) => {
  const [selectedContent, setSelectedContent] = useState(null);
  if (selectedContent) {
    return selectedContent;
  }

  return (
    <>
      <View>
        {items.map(({ content, ...rowProps }) => (
          <MenuRow key={rowProps.label} {...rowProps} onPress={() => setSelectedContent(content)} />
        ))}
      </View>
      <Button isLarge label="Cancel" onPress={onClose} />
    </>
  );
};

export default SheetMenu;
