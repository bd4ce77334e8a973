import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import PhotoCanvas from '../canvas/photo_canvas';
import usePalette from '../controls/use_palette';
import Toolbar from './toolbar';

/** The image being edited, with its tools. */
export default observer(function MarkupCanvas({hasSavedMarks, ...props}) {
  const {markup} = props;
  return (
    <View style={[styles.surround, {backgroundColor: usePalette().surround}]}>
      <PhotoCanvas
        {...props}
        setup={markup.setup}
        label="Image being edited"
        testID="editor-canvas">
        <Toolbar markup={markup} hasSavedMarks={hasSavedMarks} />
      </PhotoCanvas>
    </View>
  );
});

const styles = StyleSheet.create({surround: {flex: 1}});
