import { Children } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../styles/theme';

/** Gives each button an equal share of the row. */
const ButtonRow = ({ children }) => (
  <View style={styles.row}>
    {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cell: { flexGrow: 1, minWidth: '47%' },
});

export default ButtonRow;
