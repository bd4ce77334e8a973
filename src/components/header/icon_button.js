import Icon from '../controls/icon';
import Tappable from '../controls/tappable';

export default function IconButton({icon, label, size, tone, ...props}) {
  return (
    <Tappable aria-label={label} {...props}>
      <Icon name={icon} size={size} tone={tone} />
    </Tappable>
  );
}
