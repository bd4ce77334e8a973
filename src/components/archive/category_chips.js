import {observer} from 'mobx-react-lite';
import {FlatList, StyleSheet, View} from 'react-native';
import Archive from '../../stores/Archive';
import Categories from '../../stores/Categories';
import {countOf, formatNumber} from '../../utils/format';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

const Chip = observer(function Chip({category: {id, name}}) {
  const {divider} = usePalette();
  const count = Archive.listing.countIn(id);
  return (
    <Tappable
      aria-label={`${isolate(name)}, ${countOf(count, 'item')}`}
      testID="category-chip"
      onPress={() => Archive.show({category_id: id})}>
      <View style={[styles.chip, {borderColor: divider}]}>
        <Icon name="category" size={16} tone={count ? 'accent' : 'muted'} />
        <Label
          tone={count ? 'text' : 'muted'}
          numberOfLines={1}
          inBar
          style={styles.name}>
          {name}
        </Label>
        <Label size="small" tone="muted" inBar>
          {formatNumber(count)}
        </Label>
      </View>
    </Tappable>
  );
});

const renderChip = ({item}) => <Chip category={item} />;

/** The categories one level below the one on show. */
export default observer(function CategoryChips() {
  const children = Categories.childrenOf(Archive.category_id);
  return (
    children.length > 0 && (
      <FlatList
        key={Archive.category_id}
        horizontal
        data={children}
        renderItem={renderChip}
        initialNumToRender={6}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.chips}
      />
    )
  );
});

const styles = StyleSheet.create({
  chips: {gap: 6, paddingHorizontal: SIZES.gutter, paddingBottom: 3},
  chip: {
    minHeight: 32,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: 10,
    borderWidth: 1,
    borderRadius: SIZES.radius,
  },
  name: {maxWidth: 180},
});
