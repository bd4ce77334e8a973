import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ActivityIndicator, Image, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';

const HEIGHT_PX = 176;
const PADDING_PX = 8;
const GAP_PX = 6;

/** The scale at which `parts` fit side by side in `room`, and the gap between them. */
function layOut(parts, room) {
  const gap = Math.min(GAP_PX, room / parts.length / 4);
  const scale = Math.min(
    (HEIGHT_PX - 2 * PADDING_PX) / Math.max(...parts.map(({h}) => h)),
    (room - gap * (parts.length - 1)) / parts.length / parts[0].w,
  );
  return {scale, gap};
}

/** Each part is a window on the one picture of the whole. */
function Parts({uri, frame, parts, room}) {
  const {scale, gap} = layOut(parts, room);
  const width = Math.max(1, frame.w * scale);
  return (
    <View style={[styles.parts, {gap}]}>
      {parts.map(({y, h}) => (
        <View
          key={y}
          testID="preview-part"
          style={[styles.part, {width, height: Math.max(1, h * scale)}]}>
          <Image
            source={{uri}}
            resizeMode="stretch"
            fadeDuration={0}
            style={{width, height: frame.h * scale, top: (frame.y - y) * scale}}
          />
        </View>
      ))}
    </View>
  );
}

/** What will be stored, with a long page's parts side by side. */
export default observer(function EncodingPreview({encoding}) {
  const palette = usePalette();
  const [room, setRoom] = useState(0);
  const {preview_uri: uri, output, parts, failure} = encoding;
  const isReady = Boolean(uri && parts);

  return (
    <View
      accessible
      role="img"
      aria-label={failure ?? 'Preview of what will be saved'}
      testID="output-preview"
      style={[styles.box, {backgroundColor: palette.surround}]}
      onLayout={({nativeEvent}) =>
        setRoom(nativeEvent.layout.width - 2 * PADDING_PX)
      }>
      {!isReady && !failure && <ActivityIndicator color={palette.accent} />}
      {failure && (
        <Label size="small" style={styles.failure}>
          {failure}
        </Label>
      )}
      {isReady && !failure && room > 0 && (
        <Parts uri={uri} frame={output.frame} parts={parts} room={room} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  box: {
    minHeight: HEIGHT_PX,
    padding: PADDING_PX,
    borderRadius: SIZES.radius,
    alignItems: 'center',
    justifyContent: 'center',
  },
  parts: {flexDirection: 'row', alignItems: 'flex-start'},
  part: {overflow: 'hidden'},
  // The surround is the same grey in light and dark.
  failure: {color: 'white', textAlign: 'center'},
});
