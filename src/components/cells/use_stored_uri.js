import {useEffect, useState} from 'react';
import Archive from '../../stores/Archive';

/** An address for an `<Image>`; null until it is ready, or if the file is gone. */
export function useStoredUri(path) {
  const [lent, setLent] = useState(null);

  useEffect(() => {
    if (!path) {
      return;
    }
    let isWanted = true;
    const loan = Archive.lendUri(path).catch(() => null);
    loan.then(file => isWanted && setLent({path, uri: file?.uri ?? null}));
    return () => {
      isWanted = false;
      setLent(null);
      loan.then(file => file?.release());
    };
  }, [path]);

  // A recycled row renders before its effects run, with the last item's state.
  return lent && lent.path === path ? lent.uri : null;
}
