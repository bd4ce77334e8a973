import {createContext, use, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SIZES} from '../../utils/theme';
import usePalette from '../controls/use_palette';

const FormContext = createContext(null);

/**
 * The least scroll that shows a field whole. One taller than the view is left
 * to the system, which follows its caret, unless its refusal needs showing.
 */
function offsetToShow({place: {y, height}, isRefused}, view) {
  const showsTop = y - SIZES.gutter;
  const showsEnd = y + height + SIZES.gutter - view.height;
  if (showsEnd > showsTop) {
    return isRefused ? showsEnd : view.offset;
  }
  return Math.min(Math.max(view.offset, showsEnd), showsTop);
}

/** Keeps in view the field that was last focused or refused. */
function createFollower(scroll) {
  const view = {offset: 0, height: 0};
  let followed = null;

  function show() {
    const isMeasured = followed?.place.height && view.height;
    const y = isMeasured ? offsetToShow(followed, view) : view.offset;
    if (y !== view.offset) {
      // The system's own scrolling to the caret would cut an animation short.
      scroll.current.scrollTo({y, animated: false});
    }
  }

  return {
    /** Returns how to stop. */
    follow(field) {
      followed = field;
      show();
      return () => {
        followed = followed === field ? null : followed;
      };
    },
    onFieldLayout: place => place === followed?.place && show(),
    onScroll({nativeEvent}) {
      view.offset = nativeEvent.contentOffset.y;
    },
    onLayout({nativeEvent}) {
      view.height = nativeEvent.layout.height;
      show();
    },
  };
}

/** The `onLayout` of a form's direct child. Each new `refusal` shows it again. */
export function useKeepInView({isFocused, refusal}) {
  const form = use(FormContext);
  const [place] = useState({});
  useEffect(
    () => (isFocused ? form?.follow({place}) : undefined),
    [form, place, isFocused],
  );
  useEffect(
    () => (refusal ? form?.follow({place, isRefused: true}) : undefined),
    [form, place, refusal],
  );
  return ({nativeEvent}) => {
    Object.assign(place, nativeEvent.layout);
    form?.onFieldLayout(place);
  };
}

/** The ground for an item's picture. It is a form's first child, and reaches its edges. */
export function FormPicture({children}) {
  return (
    <View style={[styles.picture, {backgroundColor: usePalette().input}]}>
      {children}
    </View>
  );
}

/** A scrolling form. A field stays in view as it grows, or the keyboard opens. */
export default function FormScroll({children}) {
  const scroll = useRef(null);
  const [follower] = useState(() => createFollower(scroll));
  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={follower.onScroll}
      onLayout={follower.onLayout}>
      <FormContext value={follower}>{children}</FormContext>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    width: '100%',
    maxWidth: SIZES.column,
    alignSelf: 'center',
    gap: 16,
    padding: SIZES.gutter,
  },
  picture: {
    alignItems: 'center',
    gap: 8,
    margin: -SIZES.gutter,
    marginBottom: 0,
    padding: SIZES.gutter,
  },
});
