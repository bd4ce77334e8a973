import {createContext, use, useCallback, useRef} from 'react';
import {ScrollView, StyleSheet} from 'react-native';
import {SIZES} from '../../utils/theme';

const FormContext = createContext(null);

/** For a direct child of a form: `onLayout` finds it, and `keepInView` holds it there. */
export function useKeepInView() {
  const follow = use(FormContext);
  const place = useRef({y: 0}).current;
  return {
    onLayout: ({nativeEvent}) => Object.assign(place, nativeEvent.layout),
    keepInView: useCallback(() => follow?.(place), [follow, place]),
  };
}

/** A scrolling form that keeps its current field in view as the keyboard opens. */
export default function FormScroll({children}) {
  const scroll = useRef(null);
  const followed = useRef({y: 0});

  const follow = useCallback(place => {
    followed.current = place;
    scroll.current?.scrollTo({y: Math.max(0, place.y - SIZES.gutter)});
  }, []);

  return (
    <ScrollView
      ref={scroll}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}
      onLayout={() => follow(followed.current)}>
      <FormContext value={follow}>{children}</FormContext>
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
