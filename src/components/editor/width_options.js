import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {Caption} from './captioned_icon';
import Option from './option';

/** A short stroke, in the text's colour, since ink may match the bar. */
function Sample({size, caption, isChosen}) {
  const {text, divider} = usePalette();
  return (
    <View style={[styles.sample, isChosen && {backgroundColor: divider}]}>
      <View style={styles.paper}>
        <View style={[styles.stroke, {height: size, backgroundColor: text}]} />
      </View>
      <Caption>{caption}</Caption>
    </View>
  );
}

export const WidthButton = observer(function WidthButton({
  pen,
  ink,
  isOpen,
  onPress,
}) {
  return (
    <Tappable
      aria-label={`Width: ${pen.size * ink.widthPerSize} px`}
      aria-expanded={isOpen}
      testID="pen-widths"
      canRepeat
      onPress={onPress}>
      <Sample size={pen.size} caption="Width" isChosen={isOpen} />
    </Tappable>
  );
});

export default observer(function WidthOptions({pen, ink, isUpright, onChosen}) {
  return (
    <View role="radiogroup" aria-label="Width" style={!isUpright && styles.row}>
      {ink.sizes.map(size => (
        <Option
          key={size}
          label={`Width ${size * ink.widthPerSize} px`}
          testID={`width-${size}`}
          isChosen={pen.size === size}
          // The colours come back, and a second tap must not pick one.
          canRepeat={false}
          style={!isUpright && styles.share}
          onPress={() => {
            pen.chooseSize(size);
            onChosen();
          }}>
          <Sample
            size={size}
            caption={`${size * ink.widthPerSize} px`}
            isChosen={pen.size === size}
          />
        </Option>
      ))}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row', paddingHorizontal: 6},
  share: {flex: 1},
  sample: {
    alignSelf: 'stretch',
    alignItems: 'center',
    marginHorizontal: 2,
    paddingVertical: 4,
    borderRadius: SIZES.radius,
  },
  paper: {height: 18, justifyContent: 'center'},
  stroke: {width: 28, borderRadius: 8},
});
