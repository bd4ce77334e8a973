import {ActivityIndicator, StyleSheet} from 'react-native';
import {SIZES} from '../../utils/theme';
import Icon from './icon';
import Label from './label';
import Tappable from './tappable';
import usePalette from './use_palette';

const KINDS = {
  primary: {fill: 'accent', tone: 'on_accent'},
  plain: {fill: 'input', tone: 'text'},
  danger: {fill: 'input', tone: 'danger'},
};

export default function Button({
  label,
  icon,
  kind = 'primary',
  busy = false,
  inBar = false,
  style,
  ...props
}) {
  const palette = usePalette();
  const {fill, tone} = KINDS[kind];
  return (
    <Tappable
      aria-busy={busy}
      style={[styles.button, {backgroundColor: palette[fill]}, style]}
      {...props}>
      {busy && <ActivityIndicator color={palette[tone]} />}
      {icon && !busy && <Icon name={icon} size={18} tone={tone} />}
      <Label bold inBar={inBar} tone={tone} style={styles.label}>
        {label}
      </Label>
    </Tappable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    gap: 8,
    paddingHorizontal: 16,
    paddingVertical: 8,
    borderRadius: SIZES.radius,
  },
  label: {flexShrink: 1, textAlign: 'center'},
});
