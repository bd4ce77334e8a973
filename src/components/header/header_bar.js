import {useNavigation} from '@react-navigation/native';
import {StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import IconButton from './icon_button';

export function BackArrow() {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="back"
      label="Back"
      testID="back"
      onPress={() => navigation.goBack()}
    />
  );
}

/** A screen's top bar, clear of the status bar and of a notch at the side. */
export default function HeaderBar({title, left, right, children}) {
  const palette = usePalette();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.frame,
        {
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
          backgroundColor: palette.bar,
          borderColor: palette.divider,
        },
      ]}>
      <View style={styles.bar}>
        <View style={[styles.side, styles.half]}>{left}</View>
        {title ? (
          <Label
            size="title"
            role="heading"
            numberOfLines={1}
            ellipsizeMode="middle"
            inBar
            style={styles.title}>
            {title}
          </Label>
        ) : null}
        <View style={[styles.side, styles.end, title && styles.half]}>
          {right}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: {borderBottomWidth: StyleSheet.hairlineWidth},
  bar: {
    minHeight: SIZES.bar,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    paddingHorizontal: 4,
  },
  side: {
    minWidth: SIZES.target,
    flexDirection: 'row',
    alignItems: 'center',
  },
  // Equal sides centre the title. A long one leaves room for the buttons.
  half: {flex: 1},
  end: {minWidth: 2 * SIZES.target, justifyContent: 'flex-end'},
  title: {flexShrink: 1},
});
