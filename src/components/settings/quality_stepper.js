import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import {clamp} from '../../canvas/geometry/rect';
import Settings from '../../stores/Settings';
import {HIGHEST_QUALITY, LOWEST_QUALITY} from '../../utils/quality';
import Label from '../controls/label';
import Field, {Box} from '../forms/field';
import IconButton from '../header/icon_button';

const STEP = 5;
const HINT = `From ${LOWEST_QUALITY}, the smallest files, to ${HIGHEST_QUALITY}, which loses nothing. It applies to images saved from now on.`;

export default observer(function QualityStepper({onChange}) {
  const value = Settings.webpQuality;
  // From the store, since a second tap may come before the next render.
  const stepBy = step =>
    onChange(
      clamp(Settings.webpQuality + step, LOWEST_QUALITY, HIGHEST_QUALITY),
    );
  return (
    <Field label="WEBP quality" hint={HINT}>
      <Box hasControls style={styles.row}>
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
      </Box>
    </Field>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
});
