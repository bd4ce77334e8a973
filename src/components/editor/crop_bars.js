// While Crop is open, these stand in for the Editor's bars, at the same sizes.
import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {RATIOS} from '../../canvas/crop/box';
import Label from '../controls/label';
import Pill from '../controls/pill';
import Tappable from '../controls/tappable';
import HeaderBar from '../header/header_bar';
import IconButton from '../header/icon_button';
import {MainButton, SideBar} from './bar_parts';
import CaptionedIcon from './captioned_icon';
import {SIDE_HEADER_WIDTH} from './editor_header';
import Hint from './hint';
import {SIDE_TOOLBAR_WIDTH, ToolRows} from './toolbar';

const cancelling = markup => ({
  testID: 'crop-cancel',
  onPress: markup.cancelCrop,
});

const Apply = ({markup}) => (
  <MainButton label="Apply" testID="crop-apply" onPress={markup.applyCrop} />
);

const Choices = observer(function Choices({cropping, style}) {
  return (
    <View style={[styles.choices, style]}>
      <View role="radiogroup" aria-label="Ratio" style={[styles.ratios, style]}>
        {Object.keys(RATIOS).map(ratio => (
          <Pill
            key={ratio}
            label={RATIOS[ratio] ? ratio : 'Free'}
            selected={cropping.ratio === ratio}
            canRepeat
            testID={`crop-${ratio}`}
            onPress={() => cropping.chooseRatio(ratio)}
          />
        ))}
      </View>
      <Tappable
        aria-label="Reset crop"
        testID="crop-reset"
        disabled={!cropping.can_reset}
        canRepeat
        onPress={cropping.reset}>
        <CaptionedIcon name="reset" caption="Reset" />
      </Tappable>
    </View>
  );
});

const TopBar = ({session: {markup}}) => (
  <HeaderBar
    title="Crop"
    left={
      <Tappable style={styles.cancel} {...cancelling(markup)}>
        <Label inBar>Cancel</Label>
      </Tappable>
    }
    right={<Apply markup={markup} />}
  />
);

const BottomBar = ({session: {markup}}) => (
  <ToolRows options={<Hint>Apply keeps what is inside the box</Hint>}>
    <Choices cropping={markup.cropping} />
  </ToolRows>
);

const LeftBar = ({session: {markup}}) => (
  <SideBar side="left" style={styles.left}>
    <IconButton icon="close" label="Cancel crop" {...cancelling(markup)} />
  </SideBar>
);

const RightBar = ({session: {markup}}) => (
  <SideBar side="right" style={styles.right}>
    <Apply markup={markup} />
    <Choices cropping={markup.cropping} style={styles.wrapped} />
  </SideBar>
);

export const CROP_BARS = {tall: [TopBar, BottomBar], wide: [LeftBar, RightBar]};

const styles = StyleSheet.create({
  cancel: {paddingHorizontal: 8},
  choices: {
    flex: 1,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: 8,
  },
  ratios: {flexDirection: 'row', alignItems: 'center', columnGap: 4},
  wrapped: {
    flexWrap: 'wrap',
    flexShrink: 1,
    alignContent: 'center',
    justifyContent: 'center',
  },
  left: {width: SIDE_HEADER_WIDTH},
  right: {width: SIDE_TOOLBAR_WIDTH, alignItems: 'flex-end'},
});
