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

/** It narrows the list. One that `isNamed` by the search shows all its items. */
const Chip = observer(function Chip({id, name, isNamed}) {
  const {accent, divider} = usePalette();
  const label = isNamed ? Categories.shortName(id) : isolate(name);
  const count = (isNamed ? Categories : Archive.listing).countIn(id);
  return (
    <Tappable
      aria-label={`${label}, ${countOf(count, 'item')}`}
      testID="category-chip"
      onPress={() =>
        isNamed ? Archive.showCategory(id) : Archive.show({category_id: id})
      }>
      <View style={[styles.chip, {borderColor: isNamed ? accent : divider}]}>
        <Icon name="category" size={16} tone={count ? 'accent' : 'muted'} />
        <Label
          tone={count ? 'text' : 'muted'}
          numberOfLines={1}
          ellipsizeMode="middle"
          inBar
          style={styles.name}>
          {label}
        </Label>
        <Label size="small" tone="muted" inBar>
          {formatNumber(count)}
        </Label>
        {isNamed && <Icon name="forward" size={16} tone="accent" />}
      </View>
    </Tappable>
  );
});

const renderChip = ({item}) => <Chip {...item} />;

/** The categories that the search names, then those below the one on show. */
export default observer(function CategoryChips() {
  const {search} = Archive.listing.query;
  const named = Categories.namedBy(search);
  const chips = [
    ...named.map(category => ({...category, isNamed: true})),
    ...Categories.childrenOf(Archive.category_id).filter(
      child => !named.includes(child),
    ),
  ];
  return (
    chips.length > 0 && (
      <FlatList
        // Other chips start from the left again.
        key={`${chips[0].id} ${named.length}`}
        horizontal
        data={chips}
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
