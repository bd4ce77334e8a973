import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {RATIOS} from '../../canvas/crop_box';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Pill from '../controls/pill';
import usePalette from '../controls/use_palette';
import BottomBar from '../canvas/bottom_bar';
import Option from './option';
import {ColorOptions, WidthOptions} from './pen_options';

const TOOL_LABELS = {pen: 'Pen', eraser: 'Eraser', crop: 'Crop'};

const ToolOptions = observer(function ToolOptions({markup}) {
  const fill = {backgroundColor: usePalette().accent};
  return Object.entries(TOOL_LABELS).map(([tool, label]) => (
    <Option
      key={tool}
      label={label}
      testID={`tool-${tool}`}
      isChosen={markup.tool === tool}
      chosenStyle={fill}
      onPress={() => markup.chooseTool(tool)}>
      <Icon name={tool} tone={markup.tool === tool ? 'on_accent' : 'text'} />
    </Option>
  ));
});

const RatioOptions = observer(function RatioOptions({markup}) {
  return Object.keys(RATIOS).map(ratio => (
    <Pill
      key={ratio}
      label={RATIOS[ratio] ? ratio : 'Free'}
      testID={`crop-${ratio}`}
      selected={markup.ratio === ratio}
      onPress={() => markup.chooseRatio(ratio)}
    />
  ));
});

/** Two rows for every tool, so that changing tools never resizes the canvas. */
export default observer(function Toolbar({markup}) {
  const {tool} = markup;
  return (
    <BottomBar>
      <View
        style={[styles.row, tool === 'pen' ? styles.spread : styles.centred]}>
        {tool === 'pen' && <ColorOptions markup={markup} />}
        {tool === 'eraser' && (
          <Label tone="muted">Swipe across a stroke to remove it</Label>
        )}
        {tool === 'crop' && <RatioOptions markup={markup} />}
      </View>
      <View style={[styles.row, styles.spread]}>
        <View role="radiogroup" aria-label="Tool" style={styles.row}>
          <ToolOptions markup={markup} />
        </View>
        <View style={styles.row}>
          {tool === 'pen' && <WidthOptions markup={markup} />}
          {tool === 'crop' && (
            <Button
              label="Apply"
              icon="check"
              kind="plain"
              testID="crop-apply"
              onPress={markup.leaveCrop}
            />
          )}
        </View>
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    flexShrink: 1,
    minHeight: SIZES.target,
  },
  spread: {justifyContent: 'space-between'},
  centred: {justifyContent: 'center', gap: 10},
});
