import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Editor from '../../stores/Editor';
import {SIZES} from '../../utils/theme';
import {whichImages} from '../../utils/unsaved_words';
import Button from '../controls/button';
import Label from '../controls/label';
import ProgressBar from '../controls/progress_bar';
import usePalette from '../controls/use_palette';

/** A strip under a screen's header, about work that is not saved yet. */
export function Banner({title, message, children}) {
  const {note, divider} = usePalette();
  return (
    <View
      style={[styles.banner, {backgroundColor: note, borderColor: divider}]}>
      <Label bold inBar role="heading" numberOfLines={3}>
        {title}
      </Label>
      {message && (
        <Label tone="muted" inBar numberOfLines={5}>
          {message}
        </Label>
      )}
      {children && <View style={styles.controls}>{children}</View>}
    </View>
  );
}

/** How far "Save the rest" is, and the way to stop it. */
export const BatchProgress = observer(function BatchProgress({batch}) {
  const {edits, done_count, is_stopped} = batch;
  const total = edits.length;
  return (
    <Banner
      title={`Saving the rest: ${Math.min(done_count + 1, total)} of ${total}`}>
      <View style={styles.bar}>
        <ProgressBar share={done_count / total} label="Images saved" />
      </View>
      <Button
        kind="plain"
        label="Stop"
        busy={is_stopped}
        testID="save-stop"
        onPress={() => batch.stop()}
      />
    </Banner>
  );
});

/** Names the images that can be edited, but would not outlast the app. */
export const NoCopyWarning = observer(function NoCopyWarning() {
  const origins = Editor.queue.images
    .filter(({original}) => original.isLent)
    .map(({original}) => original.origin);
  return (
    origins.length > 0 && (
      <Banner
        title="Not enough space to keep a copy"
        message={`Free some space, and save before you close the app: ${whichImages(origins)}`}
      />
    )
  );
});

const styles = StyleSheet.create({
  bar: {flex: 1},
  banner: {
    gap: 4,
    padding: SIZES.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  controls: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 8,
    marginTop: 6,
  },
});
