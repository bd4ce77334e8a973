import {observer} from 'mobx-react-lite';
import {FlatList, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import CategoryChip from '../cells/category_chip';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';

const TOP = {id: null, name: 'All'};

/** The way back up from the last category of `path`. */
const Breadcrumb = ({path}) => (
  <View testID="breadcrumb" style={styles.path}>
    {[TOP, ...path].map(({id, name}, index) => {
      const isOnShow = index === path.length;
      return (
        <Tappable
          key={id}
          aria-label={id ? name : 'All categories'}
          aria-selected={isOnShow}
          testID="crumb"
          style={styles.crumb}
          onPress={() => Archive.show({category_id: id})}>
          <Label
            bold={isOnShow}
            tone={isOnShow ? 'text' : 'muted'}
            numberOfLines={1}
            inBar
            style={isOnShow ? styles.current : styles.above}>
            {name}
          </Label>
          {!isOnShow && <Icon name="forward" size={16} tone="muted" />}
        </Tappable>
      );
    })}
  </View>
);

/** Those that the search names show all their items. The others narrow the list. */
function chipsOf({query: {categoryId, search}, countIn}) {
  const named = Categories.namedBy(search);
  const below = Categories.childrenOf(categoryId).filter(
    child => !named.includes(child) && (!search || countIn(child.id) > 0),
  );
  return [
    ...named.map(({id, count}) => ({
      id,
      name: Categories.shortName(id),
      count,
      isMatch: true,
      onPress: () => Archive.showCategory(id),
    })),
    ...below.map(({id, name}) => ({
      id,
      name: isolate(name),
      count: countIn(id),
      onPress: () => Archive.show({category_id: id}),
    })),
  ];
}

const renderChip = ({item: {id, ...chip}}) => (
  <CategoryChip testID="category-chip" {...chip} />
);

/** Where the list is among the categories, and where it can go from there. */
export default observer(function CategoryBar({style}) {
  const {listing} = Archive;
  const path = Categories.pathTo(listing.query.categoryId);
  const chips = chipsOf(listing);
  return (
    path.length + chips.length > 0 && (
      <FlatList
        // Other chips start from the left again.
        key={`${path.at(-1)?.id} ${chips[0]?.id}`}
        horizontal
        data={chips}
        renderItem={renderChip}
        ListHeaderComponent={
          path.length > 0 ? <Breadcrumb path={path} /> : null
        }
        initialNumToRender={6}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={style}
        contentContainerStyle={styles.bar}
      />
    )
  );
});

const styles = StyleSheet.create({
  bar: {gap: 6, paddingHorizontal: SIZES.gutter},
  path: {flexDirection: 'row'},
  crumb: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: 4,
    paddingRight: 4,
  },
  // Short enough that the category on show is always in sight.
  above: {maxWidth: 80},
  current: {maxWidth: 180},
});
