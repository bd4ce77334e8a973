import {useEffect} from 'react';
import {AppState} from 'react-native';
import Launch from '../../stores/Launch';

// Long enough for the first rows to get their thumbnails.
const SWEEP_DELAY_MS = 1000;

/** Tidies the archive when nobody waits: after launch, and on leaving the app. */
export default function useUpkeep() {
  useEffect(() => {
    const timer = setTimeout(Launch.sweep, SWEEP_DELAY_MS);
    const subscription = AppState.addEventListener('change', state => {
      if (state === 'background') {
        Launch.rebuildIfNeeded();
      }
    });
    return () => {
      clearTimeout(timer);
      subscription.remove();
    };
  }, []);
}
