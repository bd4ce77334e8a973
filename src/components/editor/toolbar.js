import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import {TOOLS} from '../../canvas/tools/tools';
import {SIZES} from '../../utils/theme';
import {useBottomBarStyle} from '../frame/page';
import {Divider, Option, SideBar} from './bar_parts';
import CaptionedIcon from './captioned_icon';
import {SaveButton} from './editor_header';
import Hint from './hint';
import HistoryButtons from './history_buttons';
import PenOptions from './pen_options';
import QueueButton from './queue_button';

export const SIDE_TOOLBAR_WIDTH = 154;

const ToolOptions = observer(function ToolOptions({session, isUpright}) {
  const {tool} = session.markup;
  return TOOLS[tool].ink ? (
    <PenOptions key={tool} isUpright={isUpright} />
  ) : (
    <Hint isUpright={isUpright}>
      {session.item
        ? 'Saved marks are part of the image, and cannot be erased'
        : 'Swipe across a stroke, or tap a cover, to remove it'}
    </Hint>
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
          // Crop's own bar takes this place, and a second tap must not reach it.
          canRepeat={tool !== 'crop'}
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
        <View style={styles.optionColumn}>
          <ToolOptions session={session} isUpright />
        </View>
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
export const ToolRows = ({options, children}) => (
  <View style={[useBottomBarStyle(), styles.bar]}>
    <View style={styles.rows}>
      <View style={styles.optionRow}>{options}</View>
      <View style={styles.row}>{children}</View>
    </View>
  </View>
);

export const Toolbar = ({session}) => (
  <ToolRows options={<ToolOptions session={session} />}>
    <View style={styles.margin} />
    <Tools
      markup={session.markup}
      style={styles.toolRow}
      buttonStyle={styles.share}
    />
    <View style={styles.margin} />
    <Divider />
    <HistoryButtons markup={session.markup} style={styles.share} />
  </ToolRows>
);

const styles = StyleSheet.create({
  bar: {alignItems: 'center'},
  // The narrowest phone has no width to spare, so margins come from what is left.
  rows: {
    width: '100%',
    maxWidth: SIZES.column,
    paddingTop: 2,
    paddingBottom: 6,
    gap: 2,
  },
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
  side: {width: SIDE_TOOLBAR_WIDTH},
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
