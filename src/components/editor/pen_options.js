import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import Pens from '../../stores/Pens';
import {SIZES} from '../../utils/theme';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {Divider, Option} from './bar_parts';
import {Caption} from './captioned_icon';
import ColorOptions from './color_options';

/** A short stroke, in the text's colour, since ink may match the bar. */
function Sample({size, caption, isChosen}) {
  const {text, input} = usePalette();
  return (
    <View style={[styles.sample, isChosen && {backgroundColor: input}]}>
      <View style={styles.paper}>
        <View style={[styles.stroke, {height: size, backgroundColor: text}]} />
      </View>
      <Caption>{caption}</Caption>
    </View>
  );
}

const WidthButton = observer(function WidthButton({pen, ink, isOpen, onPress}) {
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

const WidthOptions = observer(function WidthOptions({
  pen,
  ink,
  isUpright,
  onChosen,
}) {
  return (
    <View
      role="radiogroup"
      aria-label="Width"
      style={!isUpright && styles.widths}>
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

/** The colours of the pen in hand. Any widths take their place when asked for. */
export default observer(function PenOptions({isUpright}) {
  const [showsWidths, setShowsWidths] = useState(false);
  const pen = Pens[Pens.last_used];
  const {ink} = TOOLS[Pens.last_used];
  return (
    <View style={!isUpright && styles.row}>
      {showsWidths && ink.sizes ? (
        <WidthOptions
          pen={pen}
          ink={ink}
          isUpright={isUpright}
          onChosen={() => setShowsWidths(false)}
        />
      ) : (
        <ColorOptions pen={pen} colors={ink.colors} isUpright={isUpright} />
      )}
      {ink.sizes && (
        <>
          {!isUpright && <Divider />}
          <WidthButton
            pen={pen}
            ink={ink}
            isOpen={showsWidths}
            onPress={() => setShowsWidths(!showsWidths)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: {flex: 1, flexDirection: 'row'},
  widths: {flex: 1, flexDirection: 'row', paddingHorizontal: 6},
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
