import {useWindowDimensions} from 'react-native';
import {SIZES} from '../../utils/theme';

// The bars' heights are fixed, so a page that slides in already fits its own.
export const TOP_HEIGHT = SIZES.bar;
export const ACTIONS_HEIGHT = SIZES.bar;
export const NOTE_HEIGHT = SIZES.target;

export const hasNote = item => item.note.trim() !== '';

/** On a wide screen, the note's start lies beside the buttons. */
export const useIsWide = () => useWindowDimensions().width > SIZES.column;

/** How much of the picture's room the bars cover while they show `item`. */
export const barsOf = (item, isWide) => ({
  top: TOP_HEIGHT,
  bottom: ACTIONS_HEIGHT + (hasNote(item) && !isWide ? NOTE_HEIGHT : 0),
});
