import {observer} from 'mobx-react-lite';
import {StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import Categories from '../../stores/Categories';
import Editor from '../../stores/Editor';
import {isolate} from '../../utils/isolate';
import {headlineOf} from '../../utils/picture_words';
import {SIZES, VIEWER_PALETTE} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import {BackArrow} from '../header/header_bar';
import IconButton from '../header/icon_button';
import ViewerFooter from './viewer_footer';

const FADE = {duration: 150};
// With no GPU, Chromium blanks a canvas at the mirror image of an opaque layer.
const SHOWN_OPACITY = 0.999;
const SIDE_PADDING = 4;
// Both lines of the caption still fit the bar's height.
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
        {isolate(headlineOf(item) ?? item.title)}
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

const ViewerHeader = observer(function ViewerHeader({viewing}) {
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

/** Lies over the canvas, so the picture stays put as the bar comes and goes. */
function Bar({isShown, style, children}) {
  const {left, right} = useSafeAreaInsets();
  const opacity = useDerivedValue(
    () => withTiming(isShown ? SHOWN_OPACITY : 0, FADE),
    [isShown],
  );
  const fading = useAnimatedStyle(() => ({
    opacity: opacity.value,
    display: opacity.value > 0 ? 'flex' : 'none',
  }));
  const sides = {
    paddingLeft: left + SIDE_PADDING,
    paddingRight: right + SIDE_PADDING,
  };
  return (
    <Animated.View style={[styles.bar, sides, style, fading]}>
      {children}
    </Animated.View>
  );
}

export default observer(function ViewerBars({viewing}) {
  const {top, bottom} = useSafeAreaInsets();
  const isShown = viewing.has_bars || Boolean(viewing.viewed?.failure);

  return (
    <>
      <Bar isShown={isShown} style={[styles.top, {paddingTop: top}]}>
        <ViewerHeader viewing={viewing} />
      </Bar>
      {viewing.item && (
        <Bar isShown={isShown} style={[styles.bottom, {paddingBottom: bottom}]}>
          <ViewerFooter viewing={viewing} />
        </Bar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  header: {minHeight: SIZES.bar, flexDirection: 'row', alignItems: 'center'},
  caption: {flex: 1},
  whole: {paddingVertical: 8},
  path: {flexDirection: 'row', alignItems: 'center', gap: 5},
  bar: {
    position: 'absolute',
    left: 0,
    right: 0,
    backgroundColor: VIEWER_PALETTE.bar,
  },
  top: {top: 0},
  bottom: {bottom: 0},
});
