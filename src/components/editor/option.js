import Tappable from '../controls/tappable';

/** One choice of a radio group in the toolbar. */
export default function Option({label, isChosen, ...props}) {
  return (
    <Tappable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      canRepeat
      {...props}
    />
  );
}
