import {KeyboardAvoidingView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../../utils/theme';
import usePalette from '../controls/use_palette';
import HeaderBar from '../header/header_bar';

/** A bar along the screen's bottom, clear of the home bar and of a notch. */
export function useBottomBarStyle() {
  const {bar, divider} = usePalette();
  const {bottom, left, right} = useSafeAreaInsets();
  return {
    paddingBottom: bottom,
    paddingLeft: left,
    paddingRight: right,
    backgroundColor: bar,
    borderColor: divider,
    borderTopWidth: StyleSheet.hairlineWidth,
  };
}

/**
 * A screen: its header with any `bars`, its content, and a footer that rides on the keyboard.
 * Android draws edge to edge, so neither system makes room by itself.
 */
export default function Page({title, left, right, bars, footer, children}) {
  const footerStyle = useBottomBarStyle();
  const insets = useSafeAreaInsets();
  const sides = {paddingLeft: insets.left, paddingRight: insets.right};
  return (
    <KeyboardAvoidingView
      behavior="padding"
      // The keyboard covers the home bar, which the footer has made room for.
      keyboardVerticalOffset={footer ? -insets.bottom : 0}
      style={styles.fill}>
      <HeaderBar title={title} left={left} right={right}>
        {bars}
      </HeaderBar>
      <View style={[styles.fill, sides]}>{children}</View>
      {footer && (
        <View style={footerStyle}>
          <View style={styles.actions}>{footer}</View>
        </View>
      )}
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  fill: {flex: 1},
  actions: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    gap: 8,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 8,
  },
});
