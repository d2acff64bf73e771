import { useNavigation } from '@react-navigation/native';
import IconButton from '../IconButton';
import Header from './Header';

/** The header of a screen above the tabs. `isModal` shows Close in place of Back. */
const StackHeader = ({ title, isModal = false, children }) => {
  const navigation = useNavigation();
  const backButton = (
    <IconButton
      icon={isModal ? 'close' : 'chevron-left'}
      label={isModal ? 'Close' : 'Back'}
      onPress={navigation.goBack}
    />
  );
  return (
    <Header title={title} leadingButton={backButton}>
      {children}
    </Header>
  );
};

export default StackHeader;
