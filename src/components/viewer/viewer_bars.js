import {observer} from 'mobx-react-lite';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import Animated, {
  useAnimatedStyle,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Editor from '../../stores/Editor';
import BottomBar from '../canvas/bottom_bar';
import Button from '../controls/button';
import BackArrow from '../header/back_arrow';
import HeaderBar from '../header/header_bar';
import IconButton from '../header/icon_button';
import {confirmDeleteItem} from '../sheets/confirm_delete';
import Caption from './caption';

const FADE = {duration: 150};
// With no GPU, Chromium blanks a canvas at the mirror image of an opaque layer.
const SHOWN_OPACITY = 0.999;

const TURNS = {
  previous: {icon: 'back', label: 'Previous image'},
  next: {icon: 'forward', label: 'Next image'},
};

/** What a swipe does, for those who cannot swipe. */
const TurnButton = observer(function TurnButton({viewing, side}) {
  const item = viewing.beside[side];
  function turn() {
    viewing.turn(side);
    AccessibilityInfo.announceForAccessibility(viewing.item.title);
  }
  return (
    <IconButton
      {...TURNS[side]}
      testID={`viewer-${side}`}
      disabled={!item}
      canRepeat
      onPress={turn}
    />
  );
});

function ItemButtons({item}) {
  return (
    <>
      <IconButton
        icon="details"
        label="Details"
        testID="details"
        onPress={() => Editor.showDetails(item)}
      />
      <IconButton
        icon="delete"
        label="Delete"
        testID="viewer-delete"
        onPress={() => confirmDeleteItem(item)}
      />
    </>
  );
}

/** Lies over the picture, which therefore stays put as the bar comes and goes. */
function Bar({isShown, style, children}) {
  const opacity = useDerivedValue(
    () => withTiming(isShown ? SHOWN_OPACITY : 0, FADE),
    [isShown],
  );
  const fading = useAnimatedStyle(() => ({
    opacity: opacity.value,
    display: opacity.value > 0 ? 'flex' : 'none',
  }));
  return (
    <Animated.View style={[styles.bar, style, fading]}>
      {children}
    </Animated.View>
  );
}

export default observer(function ViewerBars({viewing}) {
  const {item, viewed} = viewing;
  const isShown = viewing.has_bars || Boolean(viewed?.failure);

  return (
    <>
      <Bar isShown={isShown} style={styles.top}>
        <HeaderBar
          left={<BackArrow />}
          right={item && <ItemButtons item={item} />}
        />
      </Bar>
      {item && (
        <Bar isShown={isShown} style={styles.bottom}>
          <BottomBar>
            <Caption viewing={viewing} />
            <View style={styles.actions}>
              <TurnButton viewing={viewing} side="previous" />
              <Button
                label="Edit again"
                icon="pen"
                kind="plain"
                inBar
                testID="edit-again"
                disabled={Boolean(viewed.failure)}
                style={styles.edit}
                onPress={() => Editor.editAgain(item)}
              />
              <TurnButton viewing={viewing} side="next" />
            </View>
          </BottomBar>
        </Bar>
      )}
    </>
  );
});

const styles = StyleSheet.create({
  bar: {position: 'absolute', left: 0, right: 0},
  top: {top: 0},
  bottom: {bottom: 0},
  actions: {flexDirection: 'row', alignItems: 'center', gap: 8},
  edit: {flex: 1},
});
