import {StyleSheet} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {SIZES} from '../../utils/theme';
import TapShield from '../controls/tap_shield';
import usePalette from '../controls/use_palette';

// Rests in a quarter of a second. The library's own spring creeps for twice that.
const OPENING = {mass: 1, stiffness: 500, damping: 40, overshootClamping: true};

/** The look that every bottom sheet shares. */
export default function SheetFrame(props) {
  const palette = usePalette();
  return (
    <ActionSheet
      gestureEnabled
      disableElevation
      openAnimationConfig={OPENING}
      defaultOverlayOpacity={palette.is_dark ? 0.6 : 0.4}
      containerStyle={[styles.sheet, {backgroundColor: palette.card}]}
      indicatorStyle={[styles.grip, {backgroundColor: palette.divider}]}
      backdropProps={{role: 'button', 'aria-label': 'Close'}}
      ExtraOverlayComponent={<TapShield />}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: SIZES.column,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  grip: {width: 36, height: 5, marginTop: 8},
});
