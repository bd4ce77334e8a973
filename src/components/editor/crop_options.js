import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {RATIOS} from '../../canvas/crop/box';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Pill from '../controls/pill';
import IconButton from '../header/icon_button';

export const RatioOptions = observer(function RatioOptions({markup}) {
  const {cropping} = markup;
  return (
    <View style={styles.row}>
      <View role="radiogroup" aria-label="Ratio" style={styles.ratios}>
        {Object.keys(RATIOS).map(ratio => (
          <Pill
            key={ratio}
            label={RATIOS[ratio] ? ratio : 'Free'}
            testID={`crop-${ratio}`}
            selected={cropping.ratio === ratio}
            canRepeat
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
    </View>
  );
});

export function ApplyCrop({markup}) {
  return (
    <Button
      label="Apply"
      icon="check"
      kind="plain"
      inBar
      testID="crop-apply"
      style={styles.apply}
      onPress={markup.finishTool}
    />
  );
}

const styles = StyleSheet.create({
  row: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingLeft: SIZES.gutter,
    paddingRight: 4,
  },
  ratios: {flexDirection: 'row', flexShrink: 1, gap: 8},
  apply: {flexShrink: 1, marginRight: SIZES.gutter, paddingHorizontal: 12},
});
