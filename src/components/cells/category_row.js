import {StyleSheet} from 'react-native';
import Categories from '../../stores/Categories';
import {countOf, formatNumber} from '../../utils/format';
import {isolate} from '../../utils/isolate';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

export default function CategoryRow({category, onPress}) {
  const {id, name, depth, count} = category;
  const {divider} = usePalette();
  return (
    <Tappable
      aria-label={`${Categories.fullName(id)}, ${countOf(count, 'item')}`}
      testID="category-row"
      style={[
        styles.row,
        {
          paddingLeft: SIZES.gutter + depth * SIZES.indent,
          borderColor: divider,
        },
      ]}
      onPress={onPress}>
      <Icon name="category" tone="accent" />
      <Label bold={depth === 0} style={styles.name}>
        {isolate(name)}
      </Label>
      <Label tone="muted">{formatNumber(count)}</Label>
      <Icon name="more" tone="muted" />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.bar,
    flexDirection: 'row',
    gap: 12,
    paddingRight: SIZES.gutter,
    paddingVertical: 8,
    borderBottomWidth: StyleSheet.hairlineWidth,
  },
  name: {flex: 1},
});
