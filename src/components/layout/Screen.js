import { StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { colors } from '../../styles/theme';

/** `avoidsKeyboard` shrinks the screen to the space above the keyboard. */
const Screen = ({ avoidsKeyboard = false, children }) => {
  const insets = useSafeAreaInsets();
  const style = [styles.screen, { paddingTop: insets.top }];

  if (avoidsKeyboard) {
    return (
      <KeyboardAvoidingView behavior="padding" style={style}>
        {children}
      </KeyboardAvoidingView>
    );
  }
  return <View style={style}>{children}</View>;
};

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.background },
});

export default Screen;
