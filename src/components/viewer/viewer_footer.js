import {observer} from 'mobx-react-lite';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Editor from '../../stores/Editor';
import Button from '../controls/button';
import IconButton from '../header/icon_button';
import ShareButton from '../sharing/share_button';
import {confirmDeleteItem} from '../sheets/ask';
import {ACTIONS_HEIGHT, hasNote, useIsWide} from './bar_sizes';
import Note from './note';

const ARROWS = {
  previous: {icon: 'back', label: 'Previous image'},
  next: {icon: 'forward', label: 'Next image'},
};
const WIDE_ACTIONS_WIDTH = 360;

/** What a swipe does, for those who cannot swipe. */
const Arrow = observer(function Arrow({viewing, side}) {
  const item = viewing.beside[side];
  function go() {
    viewing.goTo(side);
    AccessibilityInfo.announceForAccessibility(item.title);
  }
  return (
    <IconButton
      {...ARROWS[side]}
      testID={`viewer-${side}`}
      disabled={!item}
      canRepeat
      onPress={go}
    />
  );
});

export default observer(function ViewerFooter({viewing}) {
  const {item, viewed, viewpoint} = viewing;
  const isLost = viewed.failure?.isRetryable === false;
  const isWide = useIsWide();
  return (
    <View style={isWide && styles.wide}>
      {hasNote(item) && (
        <Note viewing={viewing} style={isWide && styles.note} />
      )}
      <View style={[styles.actions, isWide && styles.wideActions]}>
        <Arrow viewing={viewing} side="previous" />
        <ShareButton item={item} disabled={isLost} />
        <Button
          label="Edit again"
          icon="pen"
          kind="plain"
          inBar
          testID="edit-again"
          disabled={Boolean(viewed.failure)}
          style={styles.edit}
          onPress={() => Editor.editAgain(item, viewpoint)}
        />
        <IconButton
          icon="delete"
          label="Delete"
          testID="viewer-delete"
          onPress={() => confirmDeleteItem(item)}
        />
        <Arrow viewing={viewing} side="next" />
      </View>
    </View>
  );
});

const styles = StyleSheet.create({
  wide: {flexDirection: 'row', alignItems: 'center', justifyContent: 'center'},
  note: {flex: 1},
  actions: {
    height: ACTIONS_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  wideActions: {width: WIDE_ACTIONS_WIDTH, alignSelf: 'flex-end'},
  edit: {flexShrink: 1, paddingHorizontal: 12, paddingVertical: 0},
});
