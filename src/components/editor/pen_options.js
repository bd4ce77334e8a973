import {observer} from 'mobx-react-lite';
import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import Pens from '../../stores/Pens';
import ColorOptions from './color_options';
import Divider from './divider';
import WidthOptions, {WidthButton} from './width_options';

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

const styles = StyleSheet.create({row: {flex: 1, flexDirection: 'row'}});
