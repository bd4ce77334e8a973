import {StyleSheet, View} from 'react-native';
import {countOf, formatNumber} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

/** A category to tap, with its `count` of items if that is given. */
export default function CategoryChip({name, count, isMatch, ...props}) {
  const {accent, divider} = usePalette();
  const hasCount = count !== undefined;
  return (
    <Tappable
      aria-label={hasCount ? `${name}, ${countOf(count, 'item')}` : name}
      {...props}>
      <View style={[styles.chip, {borderColor: isMatch ? accent : divider}]}>
        <Icon
          name="category"
          size={16}
          tone={count === 0 ? 'muted' : 'accent'}
        />
        <Label
          tone={count === 0 ? 'muted' : 'text'}
          numberOfLines={1}
          ellipsizeMode="middle"
          inBar
          style={styles.name}>
          {name}
        </Label>
        {hasCount && (
          <Label size="small" tone="muted" inBar>
            {formatNumber(count)}
          </Label>
        )}
      </View>
    </Tappable>
  );
}

const styles = StyleSheet.create({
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
