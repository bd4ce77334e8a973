import {observer} from 'mobx-react-lite';
import {useEffect} from 'react';
import {
  AccessibilityInfo,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import Archive from '../../stores/Archive';
import Editor from '../../stores/Editor';
import {formatNumber} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Label from '../controls/label';
import IconButton from '../header/icon_button';
import ShareButton from '../sharing/share_button';
import {confirmDeleteItem} from '../sheets/ask';
import {NoteButton, WholeNote} from './note';

const ARROWS = {
  previous: {icon: 'back', label: 'Previous image'},
  next: {icon: 'forward', label: 'Next image'},
};

/** On a wide screen, the footer's two rows lie side by side. */
const useIsWide = () => useWindowDimensions().width > SIZES.column;

/** It is fixed, so a page that slides in already fits. An open note lies over the page. */
export const useFooterHeight = () =>
  SIZES.bar + (useIsWide() ? 0 : SIZES.target);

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
      size={20}
      testID={`viewer-${side}`}
      disabled={!item}
      canRepeat
      onPress={go}
    />
  );
});

/** Such as "3 of 40". An image that has left the list has no number. */
const Position = observer(function Position({id}) {
  const {listing} = Archive;
  const number = listing.imageNumberOf(id);
  useEffect(() => {
    listing.countImages();
  }, [listing]);
  return (
    <Label size="small" inBar testID="viewer-position" style={styles.position}>
      {number > 0 &&
        listing.image_count !== null &&
        `${formatNumber(number)} of ${formatNumber(listing.image_count)}`}
    </Label>
  );
});

export default observer(function ViewerFooter({viewing}) {
  const {item, viewed} = viewing;
  const isLost = viewed.failure?.isRetryable === false;
  const isWide = useIsWide();
  return (
    <>
      {viewing.is_note_open && (
        <WholeNote note={item.note} onOpenAddress={viewing.openAddress} />
      )}
      <View style={isWide && styles.row}>
        <View style={[styles.row, isWide && styles.rest]}>
          <NoteButton viewing={viewing} />
          <Arrow viewing={viewing} side="previous" />
          <Position id={item.id} />
          <Arrow viewing={viewing} side="next" />
        </View>
        <View style={[styles.row, styles.actions]}>
          <ShareButton item={item} disabled={isLost} />
          <Button
            label="Edit again"
            icon="pen"
            kind="plain"
            inBar
            testID="edit-again"
            disabled={Boolean(viewed.failure)}
            style={styles.edit}
            onPress={() => Editor.editAgain(item, viewing)}
          />
          <IconButton
            icon="delete"
            label="Delete"
            testID="viewer-delete"
            onPress={() => confirmDeleteItem(item)}
          />
        </View>
      </View>
    </>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center'},
  rest: {flex: 1, marginRight: SIZES.gutter},
  // So that the left arrow stays under a thumb as the number grows.
  position: {minWidth: 56, textAlign: 'center'},
  actions: {height: SIZES.bar, justifyContent: 'space-between', gap: 8},
  edit: {flexShrink: 1, paddingVertical: 0},
});
