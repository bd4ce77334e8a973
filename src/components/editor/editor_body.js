import {useNavigation} from '@react-navigation/native';
import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ActivityIndicator, StyleSheet, View} from 'react-native';
import PhotoCanvas from '../canvas/photo_canvas';
import Button from '../controls/button';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {FullNotice} from '../controls/notice';
import {CROP_BARS} from './crop_bars';
import {SideHeader, TopHeader} from './editor_header';
import {SideToolbar, Toolbar} from './toolbar';

// Narrower than this, bars at the sides would leave the canvas too little.
const LEAST_WIDE_PX = 480;

const BARS = {tall: [TopHeader, Toolbar], wide: [SideHeader, SideToolbar]};

/** What stands in for an image that is not open. */
const Opening = observer(function Opening({session}) {
  const navigation = useNavigation();
  const palette = usePalette();
  const {failure} = session;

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
  return (
    <View role="progressbar" aria-label="Opening image" style={styles.progress}>
      <ActivityIndicator size="large" color={palette.accent} />
      <Label tone="muted">Opening image…</Label>
    </View>
  );
});

/** The canvas between its bars. On a wide screen they stand at its sides. */
const MarkupCanvas = observer(function MarkupCanvas({session, isWide}) {
  const {photo, cutTile, markup} = session;
  const bars = markup.is_cropping ? CROP_BARS : BARS;
  const [Before, After] = isWide ? bars.wide : bars.tall;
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

export default observer(function EditorBody({session}) {
  const [isWide, setIsWide] = useState(false);
  const onLayout = ({nativeEvent: {layout}}) =>
    setIsWide(layout.width > Math.max(layout.height, LEAST_WIDE_PX));

  return (
    <View style={styles.fill} onLayout={onLayout}>
      {session.photo && !session.failure ? (
        <MarkupCanvas session={session} isWide={isWide} />
      ) : (
        <>
          <TopHeader session={session} />
          <Opening session={session} />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  fill: {flex: 1},
  wide: {flexDirection: 'row'},
  progress: {flex: 1, alignItems: 'center', justifyContent: 'center', gap: 12},
});
