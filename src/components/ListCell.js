import { createContext, useContext } from 'react';
import { View } from 'react-native';

/** Holds a ref to the list's current item count. */
export const ItemCountContext = createContext(null);

// FlashList throws if a cell's layout event arrives after the list has shrunk past its index:
// https://github.com/Shopify/flash-list/issues/2291
const ListCell = ({ index, onLayout, ...viewProps }) => {
  const itemCountRef = useContext(ItemCountContext);

  const handleLayout = (event) => {
    if (index < itemCountRef.current) {
      onLayout(event);
    }
  };

  return <View {...viewProps} onLayout={handleLayout} />;
};

export default ListCell;
