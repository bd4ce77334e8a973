import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import usePalette from '../controls/use_palette';
import {Option} from './bar_parts';

const SWATCH_PX = 26;
const RING_PX = 34;

/** Where the swatches do not all show, the last in sight is cut in half to say so. */
function slotWidth(rowWidth, count) {
  const needed = count * SIZES.target - (SIZES.target - SWATCH_PX) / 2;
  const shown = Math.floor(rowWidth / SIZES.target - 0.5) + 0.5;
  return Math.max(
    rowWidth / (rowWidth >= needed ? count : shown),
    SIZES.target,
  );
}

/** A row, which scrolls on a narrow phone, or two columns if it `isUpright`. */
export default observer(function ColorOptions({pen, colors, isUpright}) {
  const {text, muted} = usePalette();
  const [rowWidth, setRowWidth] = useState(0);
  const width = slotWidth(rowWidth, Object.keys(colors).length);

  const group = (
    <View
      role="radiogroup"
      aria-label="Colour"
      style={[styles.row, isUpright && styles.wrapped]}>
      {Object.entries(colors).map(([name, color]) => (
        <Option
          key={name}
          label={`Colour ${name}`}
          testID={`color-${name}`}
          isChosen={pen.color === color}
          style={[styles.slot, {width}]}
          onPress={() => pen.chooseColor(color)}>
          <View
            style={[styles.ring, pen.color === color && {borderColor: text}]}>
            <View
              style={[
                styles.swatch,
                {backgroundColor: color, borderColor: muted},
              ]}
            />
          </View>
        </Option>
      ))}
    </View>
  );

  return isUpright ? (
    group
  ) : (
    <ScrollView
      horizontal
      bounces={false}
      showsHorizontalScrollIndicator={false}
      contentContainerStyle={styles.slot}
      onLayout={({nativeEvent}) => setRowWidth(nativeEvent.layout.width)}>
      {group}
    </ScrollView>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', flexGrow: 1},
  wrapped: {flexWrap: 'wrap'},
  slot: {flexGrow: 1},
  ring: {
    width: RING_PX,
    height: RING_PX,
    borderRadius: RING_PX / 2,
    borderWidth: 2,
    borderColor: 'transparent',
    alignItems: 'center',
    justifyContent: 'center',
  },
  // The rim lets white and black show on either bar.
  swatch: {
    width: SWATCH_PX,
    height: SWATCH_PX,
    borderRadius: SWATCH_PX / 2,
    borderWidth: StyleSheet.hairlineWidth,
  },
});
