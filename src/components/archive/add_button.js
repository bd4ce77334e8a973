import {StyleSheet} from 'react-native';
import Editor from '../../stores/Editor';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';
import {ask} from '../sheets/ask';

/** The two ways to add an item. */
export const ADD_CHOICES = [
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
    start: () => Editor.addLink(),
  },
];

const DIAMETER = 56;
const MARGIN = 16;

/** The room that a list leaves at its end, so the button hides nothing. */
export const ADD_BUTTON_ROOM = DIAMETER + 2 * MARGIN;

export default function AddButton() {
  const {accent} = usePalette();

  async function add() {
    const answer = await ask({
      title: 'Add to your archive',
      choices: ADD_CHOICES.map(({id, icon, label}) => ({
        id,
        icon,
        label,
        testID: id,
      })),
    });
    ADD_CHOICES.find(({id}) => id === answer)?.start();
  }

  return (
    <IconButton
      icon="add"
      size={28}
      tone="on_accent"
      label="Add"
      testID="add"
      style={[styles.button, {backgroundColor: accent}]}
      onPress={add}
    />
  );
}

const styles = StyleSheet.create({
  button: {
    position: 'absolute',
    right: MARGIN,
    bottom: MARGIN,
    width: DIAMETER,
    height: DIAMETER,
    borderRadius: DIAMETER / 2,
    boxShadow: '0 3px 10px rgba(0, 0, 0, 0.25)',
  },
});
