import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Settings from '../../stores/Settings';
import {HIGHEST_QUALITY, LOWEST_QUALITY} from '../../utils/quality';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import Field, {boxStyle} from '../forms/field';
import IconButton from '../header/icon_button';

const STEP = 5;

export default observer(function QualityStepper({onChange}) {
  const palette = usePalette();
  const value = Settings.webpQuality;
  // From the store, since a second tap may come before the next render.
  const stepBy = step =>
    onChange(
      Math.min(
        HIGHEST_QUALITY,
        Math.max(LOWEST_QUALITY, Settings.webpQuality + step),
      ),
    );
  return (
    <Field label="WEBP quality">
      <View style={[boxStyle(palette, {}), styles.box]}>
        <IconButton
          icon="subtract"
          label="Lower the quality"
          disabled={value <= LOWEST_QUALITY}
          testID="quality-down"
          canRepeat
          onPress={() => stepBy(-STEP)}
        />
        <Label size="title" aria-live="polite" testID="quality">
          {value}
        </Label>
        <IconButton
          icon="add"
          label="Raise the quality"
          disabled={value >= HIGHEST_QUALITY}
          testID="quality-up"
          canRepeat
          onPress={() => stepBy(STEP)}
        />
      </View>
      <Label size="small" tone="muted">
        From {LOWEST_QUALITY}, the smallest files, to {HIGHEST_QUALITY}, which
        loses nothing. It applies to images saved from now on.
      </Label>
    </Field>
  );
});

const styles = StyleSheet.create({
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    paddingHorizontal: 0,
    paddingVertical: 0,
  },
});
