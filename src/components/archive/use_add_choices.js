import {useNavigation} from '@react-navigation/native';
import Editor from '../../stores/Editor';

/** The two ways to add an item, as `{id, icon, label, start}`. */
export function useAddChoices() {
  const navigation = useNavigation();
  return [
    {
      id: 'add-image',
      icon: 'image',
      label: 'Add image',
      start: () => Editor.importImage(),
    },
    {
      id: 'add-link',
      icon: 'link',
      label: 'Add link',
      start: () => navigation.navigate('Save', {type: 'link'}),
    },
  ];
}
