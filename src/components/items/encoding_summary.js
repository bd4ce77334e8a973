import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {clamp} from '../../canvas/geometry/rect';
import {savedSize} from '../../canvas/output/sizes';
import {formatSize} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import EncodingPreview from './encoding_preview';

// Shrunk below this, small text in the saved image is hard to read.
const MUCH_REDUCED = 0.5;

/** Against the file that was brought in. */
const describeScale = scale =>
  scale < 1
    ? `Reduced to ${clamp(Math.round(scale * 100), 1, 99)}%`
    : 'At full size';

function Choice({label, size, hint, selected, ...props}) {
  const palette = usePalette();
  const borderColor = selected ? palette.accent : palette.divider;
  return (
    <Tappable
      canRepeat
      role="radio"
      aria-checked={selected}
      style={[styles.choice, {borderColor}]}
      {...props}>
      <Label bold={selected}>{label}</Label>
      <Label size="small" tone="muted">
        {size}
      </Label>
      <Label size="small" tone="muted">
        {hint}
      </Label>
    </Tappable>
  );
}

const Choices = observer(function Choices({encoding, disabled}) {
  const {output, source, parts_on_offer, wants_parts} = encoding;
  const asOne = savedSize(output.frame);
  const imported = source.importScale();
  return (
    <View role="radiogroup" testID="output-size" style={styles.choices}>
      <Choice
        testID="save-in-parts"
        label={`In ${parts_on_offer} parts`}
        size={formatSize({width: output.frame.w, height: output.frame.h})}
        hint={describeScale(imported)}
        selected={wants_parts}
        disabled={disabled}
        onPress={() => encoding.chooseParts(true)}
      />
      <Choice
        testID="save-as-one"
        label="As one image"
        size={formatSize(asOne)}
        hint={describeScale(imported * asOne.scale)}
        selected={!wants_parts}
        disabled={disabled}
        onPress={() => encoding.chooseParts(false)}
      />
    </View>
  );
});

function describeImage({output, source}) {
  const size = savedSize(output.frame);
  const scale = source.importScale() * size.scale;
  const saved = `Saved as WEBP, ${formatSize(size)}`;
  const wouldCropHelp = scale < MUCH_REDUCED && size.scale < 1;
  const advice = wouldCropHelp ? ': cropping keeps more detail' : '';
  return scale < 1 ? `${saved}. ${describeScale(scale)}${advice}.` : saved;
}

/** What the edited image will be saved as, and for a long page, the choice of that. */
export default observer(function EncodingSummary({encoding, disabled}) {
  return (
    encoding.output && (
      <View style={styles.summary}>
        <EncodingPreview encoding={encoding} />
        {encoding.parts_on_offer > 1 ? (
          <Choices encoding={encoding} disabled={disabled} />
        ) : (
          <Label testID="output-size" size="small" tone="muted">
            {describeImage(encoding)}
          </Label>
        )}
      </View>
    )
  );
});

const styles = StyleSheet.create({
  summary: {gap: 8},
  choices: {flexDirection: 'row', gap: 8},
  choice: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'flex-start',
    gap: 2,
    paddingHorizontal: 10,
    paddingVertical: 8,
    borderWidth: 2,
    borderRadius: SIZES.radius,
  },
});
