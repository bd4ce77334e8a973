import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {
  ActivityIndicator,
  Image,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import {clamp} from '../../canvas/geometry/rect';
import {savedSize} from '../../canvas/output/sizes';
import {formatSize} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Pill from '../controls/pill';
import usePalette from '../controls/use_palette';
import {FormPicture} from '../forms/form_scroll';

// Of the window's height. The fields and Save still fit under it.
const HEIGHT_SHARE = 1 / 3;
const GAP_PX = 6;
// Shrunk below this, small text in the saved image is hard to read.
const MUCH_REDUCED = 0.5;

/** Side by side, as large as fits `room`. Each is a window on the one picture. */
function Parts({uri, frame, parts, room}) {
  const {divider} = usePalette();
  const gap = Math.min(GAP_PX, room.width / parts.length / 4);
  const scale = Math.min(
    room.height / Math.max(...parts.map(({h}) => h)),
    (room.width - gap * (parts.length - 1)) / parts.length / frame.w,
  );
  const width = Math.max(1, frame.w * scale);
  return (
    <View style={[styles.parts, {gap}]}>
      {parts.map(({y, h}) => (
        <View
          key={y}
          testID="preview-part"
          style={[
            styles.part,
            {width, height: Math.max(1, h * scale), outlineColor: divider},
          ]}>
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

/** It has its height before its picture, so that no field moves under a finger. */
const Preview = observer(function Preview({encoding}) {
  const {accent} = usePalette();
  const screen = useWindowDimensions();
  const [width, setWidth] = useState(0);
  const {
    preview_uri: uri,
    output: {frame},
    parts,
    failure,
  } = encoding;
  const widest = Math.min(screen.width, SIZES.column) - 2 * SIZES.gutter;
  const height = Math.min(
    screen.height * HEIGHT_SHARE,
    (widest * frame.h) / frame.w,
  );
  const isReady = Boolean(uri && parts && width);

  return (
    <View
      accessible
      role="img"
      aria-label={failure ?? 'Preview of what will be saved'}
      testID="output-preview"
      style={[styles.preview, {minHeight: Math.max(height, SIZES.target)}]}
      onLayout={({nativeEvent}) => setWidth(nativeEvent.layout.width)}>
      {failure && (
        <Label size="small" style={styles.centred}>
          {failure}
        </Label>
      )}
      {!failure && !isReady && <ActivityIndicator color={accent} />}
      {!failure && isReady && (
        <Parts uri={uri} frame={frame} parts={parts} room={{width, height}} />
      )}
    </View>
  );
});

/** Its size, and how that compares with the file that was brought in. */
function describe({output: {frame}, source, part_count, parts_on_offer}) {
  const size =
    part_count > 1
      ? {width: frame.w, height: frame.h, scale: 1}
      : savedSize(frame);
  const scale = source.importScale() * size.scale;
  const saved = `${formatSize(size)}, WEBP`;
  const percent = clamp(Math.round(scale * 100), 1, 99);
  const wouldCropHelp =
    scale < MUCH_REDUCED && size.scale < 1 && parts_on_offer === 1;
  const advice = wouldCropHelp ? ': cropping keeps more detail' : '';
  return scale < 1 ? `${saved}. Reduced to ${percent}%${advice}.` : saved;
}

/** What the edited image will be saved as, and for a long page, the choice of that. */
export default observer(function EncodingSummary({encoding, disabled}) {
  if (!encoding.output) {
    return null;
  }
  const choice = wantsParts => ({
    selected: encoding.wants_parts === wantsParts,
    isQuiet: true,
    canRepeat: true,
    disabled,
    onPress: () => encoding.chooseParts(wantsParts),
  });
  return (
    <FormPicture>
      <Preview encoding={encoding} />
      <Label
        testID="output-size"
        size="small"
        tone="muted"
        style={styles.centred}>
        {describe(encoding)}
      </Label>
      {encoding.parts_on_offer > 1 && (
        <View role="radiogroup" style={styles.choices}>
          <Pill
            label={`In ${encoding.parts_on_offer} parts`}
            testID="save-in-parts"
            {...choice(true)}
          />
          <Pill label="As one image" testID="save-as-one" {...choice(false)} />
        </View>
      )}
    </FormPicture>
  );
});

const styles = StyleSheet.create({
  preview: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  parts: {flexDirection: 'row', alignItems: 'flex-start'},
  part: {overflow: 'hidden', outlineWidth: 1, outlineStyle: 'solid'},
  centred: {textAlign: 'center'},
  choices: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'center',
    marginVertical: -6,
  },
});
