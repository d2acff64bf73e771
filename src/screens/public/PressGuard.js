import { StyleSheet, View } from 'react-native';
import { useIsPressBlocked } from '../../hooks/useIsPressBlocked';

/** Ignores touches on `children` for a moment after `contentKey` changes. */
const PressGuard = ({ contentKey, children }) => {
  const isPressBlocked = useIsPressBlocked(contentKey);
  return (
    <View collapsable={false} style={[styles.container, isPressBlocked && styles.blocked]}>
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  container: { flex: 1 },
  blocked: { pointerEvents: 'none' },
});

export default PressGuard;
