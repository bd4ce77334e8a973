import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Editor from '../../stores/Editor';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {ask} from '../sheets/ask';

const danger = (id, label) => ({id, label, kind: 'danger', testID: id});

// The first can go alone, since it may be what ran the app out of memory.
async function offerToDiscard(originals) {
  const count = originals.length;
  const answer = await ask({
    title: count > 1 ? 'Discard unsaved images?' : 'Discard the unsaved image?',
    message: 'Only this app’s copy goes, with anything that you typed for it.',
    choices:
      count > 1
        ? [
            danger('discard-first', 'Discard only the first'),
            danger('discard', `Discard all ${count}`),
          ]
        : [danger('discard', 'Discard')],
  });
  if (answer) {
    Editor.queue.remove(answer === 'discard' ? originals : [originals[0]]);
  }
}

/** Offers to go on with the images that a kill or a crash left unsaved. */
export default observer(function ResumeOffer() {
  const palette = usePalette();
  const {interrupted, resume} = Editor.queue;
  if (interrupted.length === 0) {
    return null;
  }
  const count = interrupted.length;
  const hasTyped = interrupted.some(({typed}) => typed.title || typed.note);
  return (
    <View
      style={[
        styles.offer,
        {backgroundColor: palette.note, borderColor: palette.divider},
      ]}>
      <Label bold inBar role="heading">
        {count > 1
          ? `${count} images were not saved`
          : 'An image was not saved'}
      </Label>
      <Label tone="muted" inBar>
        {hasTyped
          ? 'What you typed was kept. Strokes and crop were not.'
          : 'You can go on. Strokes and crop were not kept.'}
      </Label>
      <View style={styles.buttons}>
        <Button
          kind="plain"
          label="Discard…"
          testID="resume-discard"
          style={styles.button}
          onPress={() => offerToDiscard(interrupted)}
        />
        <Button
          label="Continue"
          testID="resume-edit"
          style={styles.button}
          onPress={() => resume()}
        />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  offer: {
    gap: 4,
    padding: SIZES.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  buttons: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, marginTop: 6},
  button: {flexGrow: 1},
});
