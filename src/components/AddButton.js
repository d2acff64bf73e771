import { useNavigation } from '@react-navigation/native';
import Button from './Button';

const AddButton = () => {
  const navigation = useNavigation();
  return (
    <Button
      variant="primary"
      icon="plus"
      label="Add"
      onPress={() => navigation.navigate('Search')}
    />
  );
};

export default AddButton;
