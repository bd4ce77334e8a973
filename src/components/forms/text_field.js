import {useImperativeHandle, useRef, useState} from 'react';
import {Platform, StyleSheet} from 'react-native';
import Input from '../controls/input';
import usePalette from '../controls/use_palette';
import Field, {boxStyle} from './field';

/** A labelled input. `refusal` is set on the field that stopped a save. */
export default function TextField({
  label,
  error,
  refusal,
  fill,
  ref,
  onBlur,
  ...props
}) {
  const palette = usePalette();
  const input = useRef(null);
  useImperativeHandle(ref, () => input.current);
  const [isFocused, setFocused] = useState(false);

  function onFocus() {
    setFocused(true);
    // iOS honours selectTextOnFocus only when code gives the focus.
    if (Platform.OS === 'ios' && props.selectTextOnFocus) {
      input.current.setSelection(0, props.value.length);
    }
  }

  return (
    <Field label={label} error={error} isFocused={isFocused} refusal={refusal}>
      <Input
        ref={input}
        aria-label={label}
        aria-invalid={Boolean(error)}
        style={[
          boxStyle(palette, {fill, error, isFocused}),
          props.multiline && styles.growing,
        ]}
        onFocus={onFocus}
        onBlur={() => {
          setFocused(false);
          onBlur?.();
        }}
        {...props}
      />
    </Field>
  );
}

const styles = StyleSheet.create({
  growing: {lineHeight: 22, textAlignVertical: 'top'},
});
