import {useEffect} from 'react';
import {AccessibilityInfo, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Label from '../controls/label';
import usePalette from '../controls/use_palette';
import {useKeepInView} from './form_scroll';

/** The box around a field's value. `fill` names a colour of the palette. */
export function boxStyle(palette, {fill = 'input', error, isFocused}) {
  const edge = isFocused ? palette.accent : palette.divider;
  return [
    styles.box,
    {
      backgroundColor: palette[fill],
      borderColor: error ? palette.danger : edge,
    },
  ];
}

/** That box, around anything else. Rows of controls bring their own padding. */
export function Box({hasControls, style, ...props}) {
  const look = boxStyle(usePalette(), {});
  return <View style={[look, hasControls && styles.flush, style]} {...props} />;
}

/** A refusal. It is also spoken, since iOS has no live regions. */
export function ErrorText({message, style}) {
  useEffect(() => {
    if (message) {
      AccessibilityInfo.announceForAccessibility(message);
    }
  }, [message]);

  return message ? (
    <Label role="alert" size="small" tone="danger" style={style}>
      {message}
    </Label>
  ) : null;
}

/** A label, a control, and its hint or error. The form shows it while focused or refused. */
export default function Field({
  label,
  hint,
  error,
  isFocused,
  refusal,
  children,
}) {
  const onLayout = useKeepInView({isFocused, refusal});
  return (
    <View style={styles.field} onLayout={onLayout}>
      <Label size="small" tone="muted" bold>
        {label}
      </Label>
      {children}
      {hint && (
        <Label size="small" tone="muted">
          {hint}
        </Label>
      )}
      <ErrorText message={error} />
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    minHeight: SIZES.target,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 10,
    borderWidth: 1,
    borderRadius: SIZES.radius,
  },
  flush: {paddingHorizontal: 0, paddingVertical: 0},
  field: {gap: 6},
});
