import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import PhotoCanvas from '../canvas/photo_canvas';
import usePalette from '../controls/use_palette';
import {SideHeader, TopHeader} from './editor_header';
import Toolbar, {SideToolbar} from './toolbar';

/** The canvas between its bars. On a wide screen they stand at its sides. */
export default observer(function MarkupCanvas({session, isWide}) {
  const {photo, cutTile, markup} = session;
  const Before = isWide ? SideHeader : TopHeader;
  const After = isWide ? SideToolbar : Toolbar;
  return (
    <PhotoCanvas
      photo={photo}
      cutTile={cutTile}
      markup={markup}
      setup={markup.setup}
      label="Image being edited"
      testID="editor-canvas"
      style={[{backgroundColor: usePalette().surround}, isWide && styles.wide]}>
      {canvas => (
        <>
          <Before session={session} />
          {canvas}
          <After session={session} />
        </>
      )}
    </PhotoCanvas>
  );
});

const styles = StyleSheet.create({wide: {flexDirection: 'row'}});
