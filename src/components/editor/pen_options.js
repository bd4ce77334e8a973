import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {PEN_COLORS, PEN_WIDTHS} from '../../utils/pen';
import usePalette from '../controls/use_palette';
import Option from './option';

const SWATCH_PX = 28;

/** A dot of ink, with a rim so that white and black show on either bar. */
function Dot({color, size}) {
  const dot = {
    width: size,
    height: size,
    backgroundColor: color,
    borderColor: usePalette().muted,
  };
  return <View style={[styles.dot, dot]} />;
}

export const ColorOptions = observer(function ColorOptions({markup}) {
  const ring = {borderColor: usePalette().text};
  return Object.entries(PEN_COLORS).map(([name, color]) => (
    <Option
      key={name}
      label={`Colour ${name}`}
      testID={`color-${name}`}
      isChosen={markup.color === color}
      chosenStyle={ring}
      onPress={() => markup.chooseColor(color)}>
      <Dot color={color} size={SWATCH_PX} />
    </Option>
  ));
});

export const WidthOptions = observer(function WidthOptions({markup}) {
  const ring = {borderColor: usePalette().text};
  return PEN_WIDTHS.map(width => (
    <Option
      key={width}
      label={`Width ${width}`}
      testID={`width-${width}`}
      isChosen={markup.width === width}
      chosenStyle={ring}
      onPress={() => markup.chooseWidth(width)}>
      <Dot color={markup.color} size={width + 3} />
    </Option>
  ));
});

const styles = StyleSheet.create({
  dot: {borderRadius: SWATCH_PX, borderWidth: StyleSheet.hairlineWidth},
});
