import {useImperativeHandle} from 'react';
import {StyleSheet} from 'react-native';
import {useScrollHandlers} from 'react-native-actions-sheet';
import {LegacyFlatList, LegacyScrollView} from 'react-native-gesture-handler';

// The sheet library's own scrollers pass `simultaneousHandlers`, which in
// Gesture Handler 3 only the legacy ones read. Without it the sheet's drag
// would take every swipe on Android.
const scrollerOf = Scroller =>
  function SheetScroller({ref, style, ...props}) {
    const handlers = useScrollHandlers();
    useImperativeHandle(ref, () => handlers.ref.current);
    return (
      <Scroller
        {...handlers}
        bounces={false}
        keyboardShouldPersistTaps="handled"
        style={[styles.scroller, style]}
        {...props}
      />
    );
  };

export const SheetScroll = scrollerOf(LegacyScrollView);
export const SheetList = scrollerOf(LegacyFlatList);

const styles = StyleSheet.create({scroller: {flexGrow: 0, flexShrink: 1}});
