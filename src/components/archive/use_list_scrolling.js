import {useFocusEffect, useNavigation} from '@react-navigation/native';
import {useCallback, useEffect, useEffectEvent, useRef} from 'react';
import Archive from '../../stores/Archive';

const centre = (list, index) =>
  list.scrollToIndex({index, viewPosition: 0.5, animated: false});

function isInView(list, index) {
  const {y, height} = list.getLayout(index);
  const top = y - list.getAbsoluteLastScrollOffset();
  return top >= 0 && top + height <= list.getWindowSize().height;
}

/**
 * The ref of Archive's list. It goes to the top for a new listing and for its
 * tab, and to the item that was saved or viewed last.
 */
export function useListScrolling(listingKey, firstId) {
  const navigation = useNavigation();
  const list = useRef(null);
  const shownKey = useRef(listingKey);

  useEffect(
    () =>
      navigation.addListener('tabPress', () => {
        if (navigation.isFocused()) {
          list.current?.scrollToIndex({index: 0, animated: true});
        }
      }),
    [navigation],
  );

  // Also under another screen, so that going back never shows the old place.
  useEffect(() => {
    list.current?.scrollToTop({animated: false});
  }, [listingKey]);

  // The list keeps its rows in place, which would hide those that arrive above.
  const isAtTop = !(list.current?.getAbsoluteLastScrollOffset() > 0);
  const stayAtTop = useEffectEvent(
    () => isAtTop && list.current?.scrollToTop({animated: false}),
  );
  useEffect(() => {
    stayAtTop();
  }, [firstId]);

  useFocusEffect(
    useCallback(() => {
      const index = Archive.listing.takeSeenIndex();
      // The list may not have heard yet that it went to the top.
      const isNew = shownKey.current !== listingKey;
      shownKey.current = listingKey;
      if (
        list.current &&
        (isNew ? index > 0 : index >= 0 && !isInView(list.current, index))
      ) {
        centre(list.current, index);
      }
    }, [listingKey]),
  );

  return list;
}
