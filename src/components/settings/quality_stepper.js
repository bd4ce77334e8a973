import {StyleSheet, View} from 'react-native';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {boxStyle} from '../forms/box_style';
import Field from '../forms/field';
import IconButton from '../header/icon_button';

const LOWEST = 50;
const HIGHEST = 100;
const STEP = 5;

export default function QualityStepper({value, onChange}) {
  const palette = usePalette();
  return (
    <Field label="WEBP quality">
      <View style={[boxStyle(palette, {}), styles.box]}>
        <IconButton
          icon="subtract"
          label="Lower the quality"
          disabled={value <= LOWEST}
          testID="quality-down"
          onPress={() => onChange(Math.max(LOWEST, value - STEP))}
        />
        <Label size="title" aria-live="polite" testID="quality">
          {value}
        </Label>
        <IconButton
          icon="add"
          label="Raise the quality"
          disabled={value >= HIGHEST}
          testID="quality-up"
          onPress={() => onChange(Math.min(HIGHEST, value + STEP))}
        />
      </View>
      <Label size="small" tone="muted">
        From {LOWEST}, the smallest files, to {HIGHEST}, which loses nothing. It
        applies to images saved from now on.
      </Label>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
