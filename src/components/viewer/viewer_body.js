import {observer} from 'mobx-react-lite';
import {useEffect, useMemo, useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {rectOf} from '../../canvas/rect';
import Editor from '../../stores/Editor';
import ViewedImage from '../../stores/models/ViewedImage';
import BottomBar from '../canvas/bottom_bar';
import PhotoCanvas from '../canvas/photo_canvas';
import Button from '../controls/button';
import usePalette from '../controls/use_palette';
import FullNotice from '../frame/full_notice';

const WHAT_REMAINS = 'Its title and note are still here, under Details.';

export default observer(function ViewerBody({item, onDelete}) {
  const palette = usePalette();
  const [viewed] = useState(() => ViewedImage.create({image: item.image}));
  const setup = useMemo(
    () => ({frame: rectOf(viewed.image), tool: null}),
    [viewed],
  );
  useEffect(() => {
    viewed.open();
    return viewed.close;
  }, [viewed]);

  if (viewed.failure) {
    return (
      <FullNotice
        icon="missingImage"
        title={viewed.failure}
        message={WHAT_REMAINS}>
        <Button
          label="Delete record"
          kind="danger"
          testID="delete-record"
          onPress={onDelete}
        />
      </FullNotice>
    );
  }
  return (
    <>
      <View style={[styles.canvas, {backgroundColor: palette.surround}]}>
        {viewed.photo && (
          <PhotoCanvas
            photo={viewed.photo}
            setup={setup}
            label={item.title}
            testID="viewer-canvas"
            onShown={viewed.loadInFull}
          />
        )}
      </View>
      <BottomBar>
        <Button
          label="Edit again"
          icon="pen"
          kind="plain"
          testID="edit-again"
          onPress={() => Editor.editAgain(item)}
        />
      </BottomBar>
    </>
  );
});

const styles = StyleSheet.create({canvas: {flex: 1}});
