import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {formatSize} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import OutputPreview from './output_preview';

// Shrunk below this, small text in the saved image is hard to read.
const MUCH_REDUCED = 0.5;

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

const Choices = observer(function Choices({output, disabled}) {
  const {frame, size, parts_on_offer: count, wants_parts} = output;
  const height = Math.round(frame.h / count);
  return (
    <View role="radiogroup" testID="output-size" style={styles.choices}>
      <Choice
        testID="save-in-parts"
        label={`${count} parts`}
        size={`≈ ${formatSize({width: frame.w, height})}`}
        hint="Each at full size"
        selected={wants_parts}
        disabled={disabled}
        onPress={() => output.chooseParts(true)}
      />
      <Choice
        testID="save-as-one"
        label="One image"
        size={formatSize(size)}
        hint={`Reduced to ${Math.round(size.scale * 100)}%`}
        selected={!wants_parts}
        disabled={disabled}
        onPress={() => output.chooseParts(false)}
      />
    </View>
  );
});

/** What the edited image will be saved as, and for a long page, the choice of that. */
export default observer(function OutputSummary({session: {output, draft}}) {
  return (
    <View style={styles.summary}>
      <OutputPreview
        preview={output.preview}
        isInParts={output.part_count > 1}
      />
      {output.parts_on_offer > 1 ? (
        <Choices output={output} disabled={draft.is_saving} />
      ) : (
        <Label testID="output-size" size="small" tone="muted">
          Saved as WEBP, {formatSize(output.size)}
          {output.size.scale < MUCH_REDUCED &&
            '. That is under half its size: cropping keeps more detail.'}
        </Label>
      )}
    </View>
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
