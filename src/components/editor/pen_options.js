import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Pens from '../../stores/Pens';
import {PEN_COLORS, PEN_WIDTHS, PENS} from '../../utils/pen';
import usePalette from '../controls/use_palette';
import Option, {OptionRow} from './option';

const SWATCH_PX = 28;
const SAMPLE_PX = 26;

export const ColorOptions = observer(function ColorOptions() {
  const {text, muted} = usePalette();
  const pen = Pens[Pens.last_used];
  return (
    <OptionRow label="Colour">
      {Object.entries(PEN_COLORS).map(([name, color]) => (
        <Option
          key={name}
          label={`Colour ${name}`}
          testID={`color-${name}`}
          isChosen={pen.color === color}
          chosenStyle={{borderColor: text}}
          onPress={() => pen.chooseColor(color)}>
          <View
            style={[
              styles.swatch,
              {backgroundColor: color, borderColor: muted},
            ]}
          />
        </Option>
      ))}
    </OptionRow>
  );
});

/** Each is a short stroke, in the text's colour, since ink may match the bar. */
export const WidthOptions = observer(function WidthOptions() {
  const {text, divider} = usePalette();
  const pen = Pens[Pens.last_used];
  return (
    <OptionRow label="Width">
      <View style={[styles.divider, {backgroundColor: divider}]} />
      {PEN_WIDTHS.map(size => (
        <Option
          key={size}
          label={`Width ${size * PENS[Pens.last_used].breadth}`}
          testID={`width-${size}`}
          isChosen={pen.size === size}
          chosenStyle={{borderColor: text}}
          onPress={() => pen.chooseSize(size)}>
          <View
            style={[styles.sample, {height: size, backgroundColor: text}]}
          />
        </Option>
      ))}
    </OptionRow>
  );
});

const styles = StyleSheet.create({
  // The rim lets white and black show on either bar.
  swatch: {
    width: SWATCH_PX,
    height: SWATCH_PX,
    borderRadius: SWATCH_PX / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
  divider: {position: 'absolute', top: 8, bottom: 8, left: -1, width: 1},
  sample: {
    width: SAMPLE_PX,
    borderRadius: SAMPLE_PX / 2,
    transform: [{rotate: '-45deg'}],
  },
});
