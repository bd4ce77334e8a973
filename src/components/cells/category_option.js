import {useState} from 'react';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import {nestingRefusal} from '../../utils/category_tree';
import {SIZES} from '../../utils/theme';
import ErrorText from '../forms/error_text';
import IconButton from '../header/icon_button';
import MenuRow from './menu_row';

/** A row of the category picker. `refusal` disables it, and says why. */
export default function CategoryOption({
  category: {id, name, depth},
  selected,
  refusal,
  onChoose,
  onAddChild,
}) {
  const [nestingError, setNestingError] = useState(null);

  function addChild() {
    const reason = nestingRefusal(Categories.tree, id);
    return reason ? setNestingError(reason) : onAddChild(id);
  }

  return (
    <View style={{paddingLeft: depth * SIZES.indent}}>
      <View style={styles.row}>
        <MenuRow
          icon="category"
          label={name}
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
            onPress={addChild}
          />
        )}
      </View>
      <ErrorText message={nestingError} style={styles.error} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: {flexDirection: 'row', alignItems: 'center', paddingRight: 4},
  option: {flex: 1},
  error: {paddingHorizontal: SIZES.gutter, paddingBottom: 8},
});
