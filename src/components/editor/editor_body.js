import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import PhotoCanvas from '../canvas/photo_canvas';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import FullNotice from '../frame/full_notice';
import Toolbar from './toolbar';

export default observer(function EditorBody({session}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {photo, markup, failure} = session;

  if (failure) {
    return (
      <FullNotice
        icon="missingImage"
        title="This file cannot be opened"
        message={failure}>
        <Button
          label="Close"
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
  return (
    <>
      <View style={[styles.canvas, {backgroundColor: palette.surround}]}>
        <PhotoCanvas
          photo={photo}
          markup={markup}
          setup={markup.setup}
          label="Image being edited"
          testID="editor-canvas"
        />
      </View>
      <Toolbar markup={markup} />
    </>
  );
});

const styles = StyleSheet.create({
  canvas: {flex: 1},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
});
