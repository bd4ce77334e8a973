import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import {SIZES} from '../../utils/theme';
import BottomBar from '../canvas/bottom_bar';
import CaptionedIcon from './captioned_icon';
import CropOptions from './crop_options';
import Divider from './divider';
import {SaveButton} from './editor_header';
import Hint from './hint';
import HistoryButtons from './history_buttons';
import Option from './option';
import PenOptions from './pen_options';
import QueueButton from './queue_button';
import SideBar from './side_bar';

const EraserHint = ({hasSavedMarks, isUpright}) => (
  <Hint isUpright={isUpright}>
    {hasSavedMarks
      ? 'Saved marks are part of the image, and cannot be erased'
      : 'Swipe across a stroke, or tap a cover, to remove it'}
  </Hint>
);

/** For the tools that have no ink to choose. */
const OWN_OPTIONS = {eraser: EraserHint, crop: CropOptions};

const ToolOptions = observer(function ToolOptions({session, isUpright}) {
  const {markup, item} = session;
  const Options = TOOLS[markup.tool].ink
    ? PenOptions
    : OWN_OPTIONS[markup.tool];
  return (
    <View style={isUpright ? styles.optionColumn : styles.optionRow}>
      {Options && (
        <Options
          key={markup.tool}
          markup={markup}
          hasSavedMarks={Boolean(item)}
          isUpright={isUpright}
        />
      )}
    </View>
  );
});

const Tools = observer(function Tools({markup, style, buttonStyle}) {
  return (
    <View role="radiogroup" aria-label="Tool" style={style}>
      {Object.entries(TOOLS).map(([tool, {label, shortLabel = label}]) => (
        <Option
          key={tool}
          label={label}
          testID={`tool-${tool}`}
          isChosen={markup.tool === tool}
          style={buttonStyle}
          onPress={() => markup.chooseTool(tool)}>
          <CaptionedIcon
            name={tool}
            caption={shortLabel}
            isChosen={markup.tool === tool}
          />
        </Option>
      ))}
    </View>
  );
});

export const SideToolbar = observer(function SideToolbar({session}) {
  return (
    <SideBar side="right" style={styles.side}>
      <View style={styles.corner}>
        <QueueButton />
        <SaveButton session={session} />
      </View>
      <View style={styles.columns}>
        <ToolOptions session={session} isUpright />
        <Tools
          markup={session.markup}
          style={styles.toolColumn}
          buttonStyle={styles.tallButton}
        />
      </View>
    </SideBar>
  );
});

/** One size for every tool, so that changing tools never resizes the canvas. */
export default observer(function Toolbar({session}) {
  const {markup} = session;
  return (
    <BottomBar style={styles.bar}>
      <ToolOptions session={session} />
      <View style={styles.row}>
        <View style={styles.margin} />
        <Tools
          markup={markup}
          style={styles.toolRow}
          buttonStyle={styles.share}
        />
        <View style={styles.margin} />
        <Divider />
        <HistoryButtons markup={markup} style={styles.share} />
      </View>
    </BottomBar>
  );
});

const styles = StyleSheet.create({
  // The narrowest phone has no width to spare, so margins come from what is left.
  bar: {paddingHorizontal: 0, paddingTop: 2, paddingBottom: 6, gap: 2},
  margin: {flexGrow: 0.5},
  share: {flexGrow: 1},
  row: {flexDirection: 'row', height: SIZES.bar},
  toolRow: {flexDirection: 'row', flexGrow: Object.keys(TOOLS).length},
  optionRow: {
    height: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
  },
  side: {width: 154},
  corner: {flexDirection: 'row', justifyContent: 'flex-end'},
  columns: {
    flex: 1,
    flexDirection: 'row',
    gap: 2,
    paddingHorizontal: 4,
    paddingTop: 6,
  },
  optionColumn: {width: 2 * SIZES.target, justifyContent: 'flex-end'},
  toolColumn: {flex: 1, justifyContent: 'flex-end'},
  tallButton: {flex: 1, maxHeight: 56},
});
