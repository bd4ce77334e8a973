import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import IconButton from '../header/icon_button';
import MenuRow from './menu_row';

/** A row of the category picker. `refusal` disables it, and says why. */
export default function CategoryOption({
  category,
  selected,
  refusal,
  onChoose,
  onAddChild,
}) {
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

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  option: {flex: 1},
});
