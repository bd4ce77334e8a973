import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Categories from '../../stores/Categories';
import Editor from '../../stores/Editor';
import {isolate} from '../../utils/isolate';
import Icon from '../controls/icon';
import Label from '../controls/label';
import {BackArrow} from '../header/header_bar';
import IconButton from '../header/icon_button';
import {TOP_HEIGHT} from './bar_sizes';

// Both lines still fit the bar's height.
const TEXT_SCALE = 1.4;

/** What the item is and where it is filed: in full while the note is open. */
const Caption = observer(function Caption({item, isWhole}) {
  const line = {
    numberOfLines: isWhole ? undefined : 1,
    maxFontSizeMultiplier: TEXT_SCALE,
  };
  return (
    <View style={[styles.caption, isWhole && styles.whole]}>
      <Label bold role="heading" {...line}>
        {isolate(item.title)}
      </Label>
      <View style={styles.path}>
        <Icon name="category" size={13} tone="muted" />
        <Label
          size="small"
          tone="muted"
          ellipsizeMode="head"
          testID="viewer-path"
          style={styles.caption}
          {...line}>
          {Categories.fullName(item.categoryId)}
        </Label>
      </View>
    </View>
  );
});

export default observer(function ViewerHeader({viewing}) {
  const {item} = viewing;
  return (
    <View style={styles.header}>
      <BackArrow />
      {item && (
        <>
          <Caption item={item} isWhole={viewing.is_note_open} />
          <IconButton
            icon="details"
            label="Details"
            testID="details"
            onPress={() => Editor.showDetails(item)}
          />
        </>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  header: {minHeight: TOP_HEIGHT, flexDirection: 'row', alignItems: 'center'},
  caption: {flex: 1},
  whole: {paddingVertical: 8},
  path: {flexDirection: 'row', alignItems: 'center', gap: 5},
});
