import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import {countOf, formatNumber} from '../../utils/format';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import IconButton from '../header/icon_button';

// Rows that move would drag the scroll position along with them.
const FIXED_OFFSET = {disabled: true};

function CategoryRow({category, onOpen, onMenu}) {
  const {id, name, depth, count} = category;
  const {divider} = usePalette();
  return (
    <View style={[styles.row, {borderColor: divider}]}>
      <Tappable
        aria-label={`${Categories.fullName(id)}, ${countOf(count, 'item')}`}
        testID="category-row"
        style={[
          styles.category,
          {paddingLeft: SIZES.gutter + depth * SIZES.indent},
        ]}
        onPress={() => onOpen(id)}>
        <Icon name="category" tone="accent" />
        <Label bold={depth === 0} style={styles.name}>
          {isolate(name)}
        </Label>
        <Label tone="muted">{formatNumber(count)}</Label>
      </Tappable>
      <IconButton
        icon="more"
        tone="muted"
        label={`Change ${Categories.fullName(id)}`}
        testID="category-menu"
        style={styles.menu}
        onPress={() => onMenu(id)}
      />
    </View>
  );
}

const idOf = category => category.id;

/** The whole tree. It scrolls to each new `placed`, `{id}`, that is out of view. */
export default observer(function CategoryList({placed, ...taps}) {
  const list = useRef(null);

  useEffect(() => {
    const index = Categories.tree.findIndex(({id}) => id === placed?.id);
    if (index < 0) {
      return;
    }
    // The rows at either end may be mostly hidden.
    const {startIndex, endIndex} = list.current.computeVisibleIndices();
    if (index <= startIndex || index >= endIndex) {
      list.current.scrollToIndex({index, viewPosition: 0.5, animated: false});
    }
  }, [placed]);

  return (
    <FlashList
      ref={list}
      data={Categories.tree}
      renderItem={({item}) => <CategoryRow category={item} {...taps} />}
      keyExtractor={idOf}
      maintainVisibleContentPosition={FIXED_OFFSET}
    />
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', borderBottomWidth: StyleSheet.hairlineWidth},
  category: {
    flex: 1,
    minHeight: SIZES.bar,
    flexDirection: 'row',
    gap: 12,
    paddingVertical: 8,
  },
  menu: {width: SIZES.bar},
  name: {flex: 1},
});
