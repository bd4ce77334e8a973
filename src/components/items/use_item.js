import {useEffect, useState} from 'react';
import Archive from '../../stores/Archive';

/**
 * A stored item, kept current: undefined while it is first read, and null once
 * it is gone. A failed read goes to the screen's error boundary. Call it from
 * an observer.
 */
export function useItem(id) {
  const [{item, error}, setRead] = useState({});
  const {revision} = Archive;

  useEffect(() => {
    let isWanted = true;
    Archive.findItem(id).then(
      found => isWanted && setRead({item: found}),
      failure => isWanted && setRead({error: failure}),
    );
    return () => {
      isWanted = false;
    };
  }, [id, revision]);

  if (error) {
    throw error;
  }
  return item;
}
