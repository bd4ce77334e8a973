import {observer} from 'mobx-react-lite';
import {useRef} from 'react';
import {StyleSheet, useWindowDimensions, View} from 'react-native';
import Categories from '../../stores/Categories';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import MenuRow from '../cells/menu_row';
import IconButton from '../header/icon_button';
import {SheetList} from '../sheets/sheet_scroll';

/** A row of the category picker. `refusal` disables it, and says why. */
function CategoryOption({category, selected, refusal, onChoose, onAddChild}) {
  const {id, name, depth} = category;
  return (
    <View style={[styles.row, {paddingLeft: depth * SIZES.indent}]}>
      <MenuRow
        icon="category"
        label={isolate(name)}
        hint={refusal ?? (depth > 0 && Categories.fullName(id))}
        hintLines={refusal ? undefined : 2}
        selected={selected}
        disabled={Boolean(refusal)}
        testID="category-option"
        style={styles.option}
        onPress={() => onChoose(id)}
      />
      {onAddChild && (
        <IconButton
          icon="addCategory"
          tone="muted"
          label={`Add a sub-category to ${name}`}
          testID="category-add-child"
          onPress={() => onAddChild(category)}
        />
      )}
    </View>
  );
}

// Of the window's height. What is left shows the screen underneath.
const LIST_SHARE = 0.6;
const ROWS_ON_SHOW = 12;

/** The picker's rows, opened at the chosen one. */
export default observer(function CategoryOptions({
  selectedId,
  noneLabel,
  refusalFor,
  onChoose,
  onAddChild,
}) {
  const {height} = useWindowDimensions();
  const list = useRef(null);
  const hasOpened = useRef(false);
  const index = Categories.tree.findIndex(({id}) => id === selectedId);

  // Rows differ in height, so they report their places first.
  const scrollToChosen = () =>
    requestAnimationFrame(() =>
      list.current?.scrollToIndex({index, viewPosition: 0.5, animated: false}),
    );

  function open() {
    if (!hasOpened.current && index > 0) {
      scrollToChosen();
    }
    hasOpened.current = true;
  }

  const noneRow = noneLabel && (
    <MenuRow
      icon="categories"
      label={noneLabel}
      hint={refusalFor?.(null)}
      disabled={Boolean(refusalFor?.(null))}
      selected={index < 0}
      testID="category-none"
      onPress={() => onChoose(null)}
    />
  );

  return (
    <SheetList
      ref={list}
      data={Categories.tree}
      initialNumToRender={index + ROWS_ON_SHOW}
      windowSize={5}
      style={{maxHeight: height * LIST_SHARE}}
      ListHeaderComponent={noneRow}
      onContentSizeChange={open}
      onScrollToIndexFailed={scrollToChosen}
      renderItem={({item}) => (
        <CategoryOption
          category={item}
          selected={item.id === selectedId}
          refusal={refusalFor?.(item.id)}
          onChoose={onChoose}
          onAddChild={onAddChild}
        />
      )}
    />
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  option: {flex: 1},
});
