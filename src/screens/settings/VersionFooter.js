import { StyleSheet } from 'react-native';
import { version } from '../../../app.json';
import AppText from '../../components/AppText';
import Icon from '../../components/Icon';
import Touchable from '../../components/Touchable';
import { useServices } from '../../hooks/useServices';
import { useAccountStore } from '../../hooks/useStores';
import { sizes, spacing } from '../../styles/theme';

const VersionFooter = () => {
  const { clipboard, showToast } = useServices();
  const accountId = useAccountStore((account) => account.credentials?.id);

  const copyAccountId = () => {
    clipboard.copyText(accountId);
    showToast({ message: `Copied ${accountId}` });
  };

  return (
    <Touchable onPress={copyAccountId} style={styles.footer}>
      <AppText variant="caption" color="textMuted" isCentered>
        Atogaki {version} · Copy account ID
      </AppText>
      <Icon name="content-copy" color="textMuted" size="xs" />
    </Touchable>
  );
};

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minHeight: sizes.touchTarget,
  },
});

export default VersionFooter;
