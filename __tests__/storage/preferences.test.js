import {device, reinstall} from '../support/phone';
import Preferences from '../../src/api/Preferences';

const DEFAULTS = {webpQuality: 80, defaultCategoryId: null, sort: 'new'};

test('settings start at their defaults, and are stored one by one', async () => {
  expect(await Preferences.load()).toEqual(DEFAULTS);
  await Preferences.store({webpQuality: 50, defaultCategoryId: 'c'});
  await Preferences.store({sort: 'title', defaultCategoryId: null});
  expect(await Preferences.load()).toEqual({
    webpQuality: 50,
    defaultCategoryId: null,
    sort: 'title',
  });
});

test.each(['{', '', '49', '101', '80.5', '[]'])(
  'the stored value "%s" gives the default, and spares the other settings',
  async stored => {
    await Preferences.store({defaultCategoryId: 'c'});
    device.settings.set('webpQuality', stored).set('sort', stored);
    expect(await Preferences.load()).toEqual({
      ...DEFAULTS,
      defaultCategoryId: 'c',
    });
  },
);

test('a broken store reads as the defaults, and a failed write says so', async () => {
  device.beforeStep = () => Promise.reject(new Error('No access'));
  expect(await Preferences.load()).toEqual(DEFAULTS);
  await expect(Preferences.store({sort: 'old'})).rejects.toThrow(
    'The setting could not be saved: No access',
  );
});

test.each(['ios', 'android'])(
  'on %s a full disk is named, and the old value stays',
  async os => {
    reinstall(os);
    await Preferences.store({sort: 'title'});
    device.freeBytes = 0;
    await expect(Preferences.store({sort: 'old'})).rejects.toThrow(
      'The setting could not be saved: Not enough space',
    );
    expect(await Preferences.load()).toMatchObject({sort: 'title'});
  },
);
