import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import CategoryChip from '../cells/category_chip';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';
import {pickCategory} from '../sheets/ask';
import Field, {boxStyle} from './field';

/**
 * Shows a category's full path, and opens the picker. `noneLabel` allows none,
 * and the `offeredIds` are one tap away.
 */
export default observer(function CategoryField({
  label,
  value,
  noneLabel,
  offeredIds = [],
  error,
  refusal,
  testID,
  onChange,
}) {
  const palette = usePalette();
  const name = Categories.fullName(value) || noneLabel;
  const words = name ?? 'Choose a category';

  const pick = () =>
    pickCategory({
      title: label,
      selectedId: value,
      noneLabel,
      onChoose: onChange,
    });

  return (
    <Field label={label} error={error} refusal={refusal}>
      <Tappable
        aria-label={`${label}: ${words}`}
        testID={testID}
        style={[boxStyle(palette, {error}), styles.row]}
        onPress={pick}>
        <Icon name="category" size={20} tone="accent" />
        <Label tone={name ? 'text' : 'muted'} style={styles.name}>
          {words}
        </Label>
        <Icon name="forward" size={18} tone="muted" />
      </Tappable>
      {offeredIds.length > 0 && (
        <View style={styles.chips}>
          {offeredIds.map(id => (
            <CategoryChip
              key={id}
              name={Categories.shortName(id)}
              testID="recent-category"
              onPress={() => onChange(id)}
            />
          ))}
        </View>
      )}
    </Field>
  );
});

const styles = StyleSheet.create({
  row: {flexDirection: 'row', gap: 10},
  name: {flex: 1},
  // A chip's target is taller than it looks.
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: 6,
    marginVertical: -4,
  },
});
