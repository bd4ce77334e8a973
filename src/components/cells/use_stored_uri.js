import {useEffect, useMemo, useState} from 'react';
import Archive from '../../stores/Archive';

/** An address for an `<Image>`; null until it is ready, or if the file is gone. */
export function useStoredUri(path) {
  // New for each change of path, so that a recycled row, which still has the
  // last item's state, shows neither its picture nor a released address.
  const request = useMemo(() => ({path}), [path]);
  const [answer, setAnswer] = useState(null);

  useEffect(() => {
    if (!request.path) {
      return;
    }
    let isWanted = true;
    const loan = Archive.openImageUri(request.path).catch(() => null);
    loan.then(file => isWanted && file && setAnswer({request, uri: file.uri}));
    return () => {
      isWanted = false;
      loan.then(file => file?.release());
    };
  }, [request]);

  return answer?.request === request ? answer.uri : null;
}
