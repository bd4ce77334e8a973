import {createContext, use, useEffect, useRef, useState} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SIZES} from '../../utils/theme';

const FormContext = createContext(null);

/**
 * The least scroll that shows a field whole. One taller than the view is left
 * to the system, which follows its caret, unless its refusal needs showing.
 */
function offsetToShow({y, height, isRefused}, view) {
  const showsTop = y - SIZES.gutter;
  const showsEnd = y + height + SIZES.gutter - view.height;
  if (showsEnd > showsTop) {
    return isRefused ? showsEnd : view.offset;
  }
  return Math.min(Math.max(view.offset, showsEnd), showsTop);
}

/** The `onLayout` of a form's direct child, which stays in view while current. */
export function useKeepInView({isCurrent, isRefused}) {
  const form = use(FormContext);
  const [layout, setLayout] = useState(null);
  const height = form?.height;
  const show = form?.show;

  useEffect(() => {
    if (isCurrent && layout && height) {
      show({...layout, isRefused}, height);
    }
  }, [isCurrent, isRefused, layout, height, show]);

  return ({nativeEvent}) => setLayout(nativeEvent.layout);
}

/** A scrolling form. Its current field stays in view as it, or the keyboard, grows. */
export default function FormScroll({children}) {
  const scroll = useRef(null);
  const offset = useRef(0);
  const [height, setHeight] = useState(0);

  const [show] = useState(() => (field, viewHeight) => {
    const y = offsetToShow(field, {offset: offset.current, height: viewHeight});
    if (y !== offset.current) {
      // The system's own scrolling to the caret would cut an animation short.
      scroll.current.scrollTo({y, animated: false});
    }
  });

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      scrollEventThrottle={16}
      onScroll={({nativeEvent}) => {
        offset.current = nativeEvent.contentOffset.y;
      }}
      onLayout={({nativeEvent}) => setHeight(nativeEvent.layout.height)}>
      <FormContext value={{height, show}}>{children}</FormContext>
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
});
