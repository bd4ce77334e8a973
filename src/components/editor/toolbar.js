import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import BottomBar from '../canvas/bottom_bar';
import Icon from '../controls/icon';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {ApplyCrop, RatioOptions} from './crop_options';
import Option, {OptionRow} from './option';
import {ColorOptions, WidthOptions} from './pen_options';

function EraserHint({hasSavedMarks}) {
  return (
    <Label
      tone="muted"
      size="small"
      inBar
      numberOfLines={2}
      adjustsFontSizeToFit
      style={styles.hint}>
      {hasSavedMarks
        ? 'Saved marks are part of the image, and cannot be erased'
        : 'Swipe across a stroke to remove it'}
    </Label>
  );
}

/** Each tool's row `Above` the tools, and what it has `Beside` them. */
const TOOLS = {
  pen: {label: 'Pen', Above: ColorOptions, Beside: WidthOptions},
  highlighter: {
    label: 'Highlighter',
    Above: ColorOptions,
    Beside: WidthOptions,
  },
  eraser: {label: 'Eraser', Above: EraserHint},
  crop: {label: 'Crop', Above: RatioOptions, Beside: ApplyCrop},
};

const ToolOptions = observer(function ToolOptions({markup}) {
  const fill = {backgroundColor: usePalette().accent};
  return (
    <OptionRow label="Tool">
      {Object.entries(TOOLS).map(([tool, {label}]) => (
        <Option
          key={tool}
          label={label}
          testID={`tool-${tool}`}
          isChosen={markup.tool === tool}
          chosenStyle={fill}
          onPress={() => markup.chooseTool(tool)}>
          <Icon
            name={tool}
            tone={markup.tool === tool ? 'on_accent' : 'text'}
          />
        </Option>
      ))}
    </OptionRow>
  );
});

/** Two rows for every tool, so that changing tools never resizes the canvas. */
export default observer(function Toolbar(props) {
  const {Above, Beside} = TOOLS[props.markup.tool];
  return (
    <BottomBar style={styles.bar}>
      <View style={styles.row}>
        <Above {...props} />
      </View>
      <View style={styles.row}>
        <View style={styles.half}>
          <ToolOptions {...props} />
        </View>
        <View style={styles.half}>{Beside && <Beside {...props} />}</View>
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  // Eight targets need the whole width of a narrow phone.
  bar: {paddingHorizontal: 0},
  row: {flexDirection: 'row', alignItems: 'center', height: SIZES.target},
  half: {flex: 1, flexDirection: 'row', justifyContent: 'flex-end'},
  hint: {flex: 1, paddingHorizontal: SIZES.gutter, textAlign: 'center'},
});
