import {useNavigation} from '@react-navigation/native';
import IconButton from './icon_button';

export default function BackArrow() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="back"
      label="Back"
      testID="back"
      onPress={() => navigation.goBack()}
    />
  );
}
