import {useIsFocused, useNavigation} from '@react-navigation/native';
import {useEffect, useState} from 'react';
import Archive from '../../stores/Archive';

/**
 * A screen's item, kept current: undefined while it is first read. Once it is
 * gone, the screen closes. A failed read goes to the screen's error boundary.
 * Call it from an observer.
 */
export function useItem(id) {
  const navigation = useNavigation();
  const isFocused = useIsFocused();
  const [{item, error}, setRead] = useState({});
  const {revision} = Archive;

  useEffect(() => {
    let isCurrent = true;
    Archive.findItem(id).then(
      found => isCurrent && setRead({item: found}),
      failure => isCurrent && setRead({error: failure}),
    );
    return () => {
      isCurrent = false;
    };
  }, [id, revision]);

  // Only from the top: an image shared meanwhile has its Editor above.
  useEffect(() => {
    if (item === null && isFocused) {
      navigation.popTo('Tabs');
    }
  }, [item, isFocused, navigation]);

  if (error) {
    throw error;
  }
  return item;
}
