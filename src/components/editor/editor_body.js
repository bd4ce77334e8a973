import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import PhotoCanvas from '../canvas/photo_canvas';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import FullNotice from '../frame/full_notice';
import Toolbar from './toolbar';

const MarkupCanvas = observer(function MarkupCanvas({session}) {
  const {photo, cutTile, markup, stored_path} = session;
  return (
    <View style={[styles.surround, {backgroundColor: usePalette().surround}]}>
      <PhotoCanvas
        photo={photo}
        cutTile={cutTile}
        markup={markup}
        setup={markup.setup}
        label="Image being edited"
        testID="editor-canvas">
        <Toolbar markup={markup} hasSavedMarks={Boolean(stored_path)} />
      </PhotoCanvas>
    </View>
  );
});

export default observer(function EditorBody({session}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {photo, failure} = session;

  if (failure) {
    return (
      <FullNotice
        icon="missingImage"
        title={
          failure.isRetryable
            ? 'The image did not open'
            : 'This file cannot be opened'
        }
        message={failure.message}>
        {failure.isRetryable && (
          <Button
            label="Try again"
            testID="editor-retry"
            onPress={() => session.open()}
          />
        )}
        <Button
          label="Close"
          kind={failure.isRetryable ? 'plain' : undefined}
          testID="editor-close"
          onPress={() => navigation.goBack()}
        />
      </FullNotice>
    );
  }
  if (!photo) {
    return (
      <View
        role="progressbar"
        aria-label="Opening image"
        style={styles.progress}>
        <ActivityIndicator size="large" color={palette.accent} />
        <Label tone="muted">Opening image…</Label>
      </View>
    );
  }
  return <MarkupCanvas session={session} />;
});

const styles = StyleSheet.create({
  surround: {flex: 1},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
});
