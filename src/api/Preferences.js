// The default instance, because only it keeps its file out of iOS backups.
import AsyncStorage from '@react-native-async-storage/async-storage';
import {Problem} from '../utils/problem';
import {HIGHEST_QUALITY, LOWEST_QUALITY} from '../utils/quality';
import {toProblem} from './archive/Repository';

const SETTINGS = {
  webpQuality: {
    fallback: 80,
    accepts: value =>
      Number.isInteger(value) &&
      value >= LOWEST_QUALITY &&
      value <= HIGHEST_QUALITY,
  },
  defaultCategoryId: {
    fallback: null,
    accepts: value => typeof value === 'string',
  },
  sort: {
    fallback: 'new',
    accepts: value => ['new', 'old', 'title'].includes(value),
  },
};

export const isValidSetting = (key, value) =>
  value === SETTINGS[key].fallback || SETTINGS[key].accepts(value);

async function read(key) {
  const {fallback} = SETTINGS[key];
  try {
    const value = JSON.parse(await AsyncStorage.getItem(key));
    return isValidSetting(key, value) ? value : fallback;
  } catch {
    return fallback;
  }
}

export default {
  /** Never rejects: a setting that cannot be read has its default. */
  async load() {
    const entries = Object.keys(SETTINGS).map(async key => [
      key,
      await read(key),
    ]);
    return Object.fromEntries(await Promise.all(entries));
  },

  /** Stores the given settings and leaves the others as they are. */
  async store(values) {
    const entries = Object.keys(SETTINGS)
      .filter(key => key in values)
      .map(key => [key, JSON.stringify(values[key])]);
    try {
      await AsyncStorage.setMany(Object.fromEntries(entries));
    } catch (cause) {
      // On iOS the error does not say why, so the disk has to be asked.
      const {kind, message} = await toProblem(cause);
      const reason = kind === 'no-space' ? message : cause.message;
      throw new Problem(kind, `The setting could not be saved: ${reason}`, {
        cause,
      });
    }
  },
};
