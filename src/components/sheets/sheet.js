import {createContext, useContext, useRef} from 'react';
import {StyleSheet, View} from 'react-native';
import ActionSheet from 'react-native-actions-sheet';
import {SIZES} from '../../utils/theme';
import Button from '../controls/button';
import Label from '../controls/label';
import TapShield from '../controls/tap_shield';
import usePalette from '../controls/use_palette';

/** `{ref, isShown, onOpen, onClose}` of the sheet around a component. */
export const SheetContext = createContext(null);

/**
 * Lets a sheet take one answer. It stays up until what the answer changes has
 * changed, so nobody taps a row that is about to move or go.
 */
export function useSheet() {
  const {ref, isShown, onOpen, onClose} = useContext(SheetContext);
  const isAnswered = useRef(false);

  /**
   * Closes with `answer`, or else with what `work()` gives. If that fails, this
   * rejects and the sheet takes another answer.
   */
  async function closeAfter(work, answer) {
    if (isAnswered.current) {
      return;
    }
    isAnswered.current = true;
    try {
      const result = await work?.();
      ref.current?.hide(answer ?? result);
    } catch (error) {
      isAnswered.current = false;
      throw error;
    }
  }

  return {
    isShown,
    closeAfter,
    cancel: () => closeAfter(),
    frameProps: {
      ref,
      onOpen,
      onClose,
      onRequestClose: () => !isAnswered.current,
      onBeforeClose() {
        isAnswered.current = true;
      },
    },
  };
}

// Rests in a quarter of a second. The library's own spring creeps for twice that.
const OPENING = {mass: 1, stiffness: 500, damping: 40, overshootClamping: true};

/** The look that every bottom sheet shares. */
export function SheetFrame(props) {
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

export function SheetHeading({title, message}) {
  return (
    <View style={styles.heading}>
      <Label size="title" role="heading" inBar>
        {title}
      </Label>
      {message ? <Label tone="muted">{message}</Label> : null}
    </View>
  );
}

/** A sheet's last row: Cancel, and the button whose props are `action`, if any. */
export function SheetButtons({action, onCancel}) {
  return (
    <View style={styles.row}>
      <Button
        kind="plain"
        label="Cancel"
        testID="sheet-cancel"
        style={styles.button}
        onPress={onCancel}
      />
      {action && <Button style={styles.button} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  sheet: {
    maxWidth: SIZES.column,
    borderTopLeftRadius: 16,
    borderTopRightRadius: 16,
  },
  grip: {width: 36, height: 5, marginTop: 8},
  heading: {gap: 6, paddingHorizontal: SIZES.gutter, paddingVertical: 10},
  row: {flexDirection: 'row', flexWrap: 'wrap', gap: 8, padding: SIZES.gutter},
  button: {flexGrow: 1},
});
