import {memo} from 'react';
import {StyleSheet, View} from 'react-native';
import {excerptOf, formatDate} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import ItemPicture from './item_picture';

const ACTIONS = [{name: 'longpress', label: 'Details'}];

export default memo(function ItemRow({item, isPinned, onOpen, onInspect}) {
  const {divider} = usePalette();
  const excerpt = excerptOf(item.note);
  const facts = [
    isPinned && 'Just saved',
    formatDate(item.createdAt),
    item.link?.domain,
  ];
  return (
    <Tappable
      role={item.link ? 'link' : 'button'}
      testID="item-row"
      style={[styles.row, {borderColor: divider}]}
      accessibilityActions={ACTIONS}
      onAccessibilityAction={() => onInspect(item)}
      onPress={() => onOpen(item)}
      onLongPress={() => onInspect(item)}>
      <ItemPicture item={item} />
      <View style={styles.words}>
        <Label size="title" numberOfLines={1}>
          {item.title}
        </Label>
        {excerpt !== '' && <Label numberOfLines={2}>{excerpt}</Label>}
        <Label size="small" tone="muted" numberOfLines={1}>
          {facts.filter(Boolean).join(' · ')}
        </Label>
      </View>
    </Tappable>
  );
});

const styles = StyleSheet.create({
  row: {
    // The fullest row's height. Equal rows spare the list a second layout.
    minHeight: 106,
    flexDirection: 'row',
    gap: 12,
    padding: SIZES.gutter,
    borderBottomWidth: StyleSheet.hairlineWidth,
    // A long press opens the details, and must not select the words too.
    userSelect: 'none',
  },
  words: {flex: 1, gap: 3},
});
