import { StyleSheet } from 'react-native';
import { spacing } from '../../styles/theme';
import Notice from '../Notice';

/** Reports a failed load beside content that is still on screen. */
const RetryNotice = ({ message = "Couldn't load. Pull to retry.", onRetry }) => (
  <Notice
    message={message}
    action={{ label: 'Try again', onPress: onRetry }}
    style={styles.notice}
  />
);

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

export default RetryNotice;
