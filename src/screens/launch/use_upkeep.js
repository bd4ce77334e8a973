import {useEffect} from 'react';
import {AppState} from 'react-native';
import Upkeep from '../../stores/Upkeep';

// Long enough for the first rows to get their thumbnails.
const SWEEP_DELAY_MS = 1000;

/** Tidies the archive when nobody waits: after launch, and on leaving the app. */
export default function useUpkeep() {
  useEffect(() => {
    const timer = setTimeout(Upkeep.tidy, SWEEP_DELAY_MS);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        Upkeep.removeTraces();
      }
    });
    const stopWatching = Upkeep.watchRemovals();
    return () => {
      stopWatching();
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
