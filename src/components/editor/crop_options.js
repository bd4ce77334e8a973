import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {RATIOS} from '../../canvas/crop/box';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';

function Ratio({ratio, isChosen, ...props}) {
  const {accent, input} = usePalette();
  return (
    <Tappable
      role="radio"
      aria-checked={isChosen}
      testID={`crop-${ratio}`}
      canRepeat
      {...props}>
      <View style={[styles.chip, {backgroundColor: isChosen ? accent : input}]}>
        <Label
          size="small"
          tone={isChosen ? 'on_accent' : 'text'}
          numberOfLines={1}
          adjustsFontSizeToFit
          inBar>
          {RATIOS[ratio] ? ratio : 'Free'}
        </Label>
      </View>
    </Tappable>
  );
}

/** The ratios, Reset and Apply: in a row, or `isUpright` in two columns. */
export default observer(function CropOptions({markup, isUpright}) {
  const {cropping} = markup;
  return (
    <View style={isUpright ? styles.upright : styles.level}>
      <View
        role="radiogroup"
        aria-label="Ratio"
        style={isUpright ? styles.ratioGrid : styles.ratioRow}>
        {Object.keys(RATIOS).map(ratio => (
          <Ratio
            key={ratio}
            ratio={ratio}
            isChosen={cropping.ratio === ratio}
            style={isUpright ? styles.half : styles.share}
            onPress={() => cropping.chooseRatio(ratio)}
          />
        ))}
      </View>
      <IconButton
        icon="reset"
        label="Reset crop"
        testID="crop-reset"
        disabled={!cropping.can_reset}
        canRepeat
        onPress={cropping.reset}
      />
      <Button
        label="Apply"
        kind="plain"
        inBar
        testID="crop-apply"
        style={styles.button}
        onPress={markup.finishTool}
      />
    </View>
  );
});

const styles = StyleSheet.create({
  level: {flex: 1, flexDirection: 'row', paddingHorizontal: 8},
  upright: {width: 2 * SIZES.target},
  ratioRow: {flex: 1, flexDirection: 'row'},
  ratioGrid: {flexDirection: 'row', flexWrap: 'wrap'},
  share: {flex: 1},
  half: {width: SIZES.target},
  chip: {
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
    minHeight: 32,
    marginHorizontal: 2,
    borderRadius: 16,
  },
  button: {paddingHorizontal: 10, paddingVertical: 0},
});
