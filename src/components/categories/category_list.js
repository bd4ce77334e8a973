import {FlashList} from '@shopify/flash-list';
import {observer} from 'mobx-react-lite';
import {useEffect, useRef} from 'react';
import Categories from '../../stores/Categories';
import CategoryRow from '../cells/category_row';

// Rows that move would drag the scroll position along with them.
const FIXED_OFFSET = {disabled: true};

const idOf = category => category.id;

/** The whole tree. It scrolls to each new `placed`, `{id}`, that is out of view. */
export default observer(function CategoryList({placed, onPress}) {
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
      renderItem={({item}) => (
        <CategoryRow category={item} onPress={() => onPress(item.id)} />
      )}
      keyExtractor={idOf}
      maintainVisibleContentPosition={FIXED_OFFSET}
    />
  );
});
