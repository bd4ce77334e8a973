import {observer} from 'mobx-react-lite';
import {StyleSheet} from 'react-native';
import Archive from '../../stores/Archive';
import {countOf} from '../../utils/format';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';
import usePalette from '../controls/use_palette';

/** Says that the filters hide some of a search's matches, and shows them. */
export default observer(function HiddenMatches() {
  const {input} = usePalette();
  const count = Archive.listing.hidden_count;
  return (
    count > 0 && (
      <Tappable
        testID="search-everywhere"
        aria-live="polite"
        style={[styles.bar, {backgroundColor: input}]}
        onPress={() => Archive.searchEverywhere()}>
        <Label size="small" inBar style={styles.count}>
          Filters hide {countOf(count, 'match', 'matches')}
        </Label>
        <Label size="small" bold inBar style={styles.action}>
          Search everywhere
        </Label>
        <Icon name="forward" size={16} tone="accent" />
      </Tappable>
    )
  );
});

const styles = StyleSheet.create({
  bar: {flexDirection: 'row', gap: 4, paddingHorizontal: SIZES.gutter},
  count: {flex: 1},
  action: {maxWidth: '50%'},
});
