import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Editor from '../../stores/Editor';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {ask} from '../sheets/ask';

// The answer is about `rest` alone, whatever arrives while the sheet shows.
async function offerToDiscard({number, total, rest}) {
  const waiting = rest.length > 1 ? `${rest.length} more are` : 'One more is';
  const answer = await ask({
    title: `Image ${number} of ${total}`,
    message: `${waiting} waiting to be opened after this one.`,
    choices: [
      {
        id: 'discard',
        label: 'Discard the rest',
        kind: 'danger',
        testID: 'discard-rest',
      },
    ],
    cancelLabel: 'Keep editing',
  });
  if (answer) {
    Editor.queue.discard(rest);
  }
}

/** "2 of 5", while the open image is one of several. It leads to discarding the rest. */
export default observer(function QueueButton() {
  const {input} = usePalette();
  const {position} = Editor;
  if (!position) {
    return null;
  }
  const place = `${position.number} of ${position.total}`;
  const hasRest = position.rest.length > 0;
  return (
    <Tappable
      aria-label={`Image ${place}${hasRest ? '. Discard the rest' : ''}`}
      testID="queue-place"
      disabled={!hasRest}
      disabledStyle={null}
      style={styles.button}
      onPress={() => offerToDiscard(position)}>
      <View style={[styles.pill, hasRest && {backgroundColor: input}]}>
        <Label size="small" bold inBar style={styles.place}>
          {place}
        </Label>
        {hasRest && <Icon name="collapse" size={14} />}
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  button: {flexShrink: 1},
  pill: {
    maxWidth: '100%',
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
    borderRadius: 16,
  },
  place: {flexShrink: 1, paddingHorizontal: 1, textAlign: 'center'},
});
