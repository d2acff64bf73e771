import { useState } from 'react';
import { StyleSheet } from 'react-native';
import MenuRow from '../../components/MenuRow';
import Notice from '../../components/Notice';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useServices } from '../../hooks/useServices';
import { useAccountStore } from '../../hooks/useStores';
import { spacing } from '../../styles/theme';
import SwitchIndicator from './SwitchIndicator';

const NotificationToggle = ({ notifyLikes }) => {
  const { account, pushRegistration, haptics, linking } = useServices();
  const hasPushPermission = useAccountStore((state) => state.hasPushPermission);
  const [requestedValue, setRequestedValue] = useState(false);

  const saveSettingAction = useAsyncAction(
    async (value) => {
      haptics.playLightImpact();
      setRequestedValue(value);
      if (value && !hasPushPermission) {
        await pushRegistration.requestPushPermission();
      }
      await account.updateMe({ notifyLikes: value });
    },
    { showsErrorToast: true },
  );

  const savedValue = notifyLikes && hasPushPermission === true;
  const isOn = saveSettingAction.isRunning ? requestedValue : savedValue;

  return (
    <>
      <MenuRow
        role="switch"
        aria-checked={isOn}
        icon={isOn ? 'bell-outline' : 'bell-off-outline'}
        label="Tell me about likes"
        onPress={() => saveSettingAction.run(!isOn)}
      >
        <SwitchIndicator isOn={isOn} />
      </MenuRow>
      {hasPushPermission === false && (
        <Notice
          icon="information-outline"
          color="warning"
          message="Notifications are off for Atogaki. Turn them on in your phone's settings."
          action={{ label: 'Open settings', onPress: () => linking.openSettings() }}
          style={styles.notice}
        />
      )}
    </>
  );
};

const styles = StyleSheet.create({
  notice: { marginBottom: spacing.md },
});

export default NotificationToggle;
