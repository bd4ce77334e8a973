import {StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from '../controls/icon';
import Label from '../controls/label';
import Tappable from '../controls/tappable';

/** A row of a menu. With `selected` set either way, it is one of a group. */
export default function MenuRow({
  icon,
  label,
  hint,
  hintLines,
  kind,
  selected,
  disabled,
  style,
  ...props
}) {
  const isDanger = kind === 'danger';
  const tone = isDanger ? 'danger' : 'text';
  const iconTone = isDanger ? 'danger' : 'accent';
  const choice =
    selected === undefined ? {} : {role: 'radio', 'aria-checked': selected};
  return (
    <Tappable
      disabled={disabled}
      // The hint says why the row is disabled, so it must stay legible.
      disabledStyle={null}
      style={[styles.row, style]}
      {...choice}
      {...props}>
      {icon && <Icon name={icon} tone={disabled ? 'muted' : iconTone} />}
      <View style={styles.words}>
        <Label bold={selected} tone={disabled ? 'muted' : tone}>
          {label}
        </Label>
        {hint ? (
          <Label size="small" tone="muted" numberOfLines={hintLines}>
            {hint}
          </Label>
        ) : null}
      </View>
      {selected && <Icon name="check" />}
    </Tappable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: SIZES.bar,
    flexDirection: 'row',
    gap: 12,
    paddingHorizontal: SIZES.gutter,
    paddingVertical: 6,
  },
  words: {flex: 1, gap: 2},
});
