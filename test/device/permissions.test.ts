import { PERMISSIONS } from 'react-native-permissions/mock';
import { createAndroidPermissions } from '../../src/device/permissions/createAndroidPermissions';
import { createIosPermissions } from '../../src/device/permissions/createIosPermissions';
import { PERMISSION_NAMES } from '../../src/services/Permissions';

const { ANDROID, IOS } = PERMISSIONS;

/**
 * A double of react-native-permissions, in which `answerPrompt(permission)` returns the user's
 * answer. A permission that was never requested is `denied`.
 */
function createLibraryDouble(answerPrompt, toCheckResult = result => result) {
  const results = new Map();
  const check = permission =>
    toCheckResult(results.get(permission) ?? 'denied');
  const request = permission => {
    if (results.get(permission) !== 'granted')
      results.set(permission, answerPrompt(permission));
    return results.get(permission);
  };
  const applyToEach = operation => async permissions =>
    Object.fromEntries(
      permissions.map(permission => [permission, operation(permission)]),
    );

  return {
    PERMISSIONS,
    check: async permission => check(permission),
    request: async permission => request(permission),
    checkMultiple: applyToEach(check),
    requestMultiple: applyToEach(request),
    checkNotifications: async () => ({ status: check('notifications') }),
    requestNotifications: async () => ({ status: request('notifications') }),
    openPhotoPicker: jest.fn(),
  };
}

function setUpIos(answer) {
  const answerPrompt = jest.fn(() => answer);
  const library = createLibraryDouble(answerPrompt);
  return {
    createPermissions: () => createIosPermissions(library),
    answerPrompt,
    library,
  };
}

function setUpAndroid(answer, apiLevel = 35) {
  const answerPrompt = jest.fn(() => answer);
  const history = new Map();
  const dependencies = {
    // Android's `check` never returns `blocked`.
    library: createLibraryDouble(answerPrompt, result =>
      result === 'granted' ? result : 'denied',
    ),
    apiLevel,
    requestHistory: {
      getString: key => history.get(key),
      setString: (key, value) => history.set(key, value),
    },
    runPrompt: jest.fn(showPrompt => showPrompt()),
  };
  return {
    createPermissions: () => createAndroidPermissions(dependencies),
    answerPrompt,
    ...dependencies,
  };
}

describe.each([
  ['ios', setUpIos],
  ['android', setUpAndroid],
])('Permissions on %s', (_, setUp) => {
  describe.each(PERMISSION_NAMES)('%s', name => {
    test('is undetermined at first, without a prompt', async () => {
      const { createPermissions, answerPrompt } = setUp('granted');
      expect(await createPermissions().getStatus(name)).toBe('undetermined');
      expect(answerPrompt).not.toHaveBeenCalled();
    });

    test.each([
      ['granted', 'granted'],
      ['blocked', 'denied'],
    ])(
      'reports the answer %s as %s, also after a relaunch',
      async (answer, expected) => {
        const { createPermissions } = setUp(answer);
        expect(await createPermissions().request(name)).toBe(expected);
        expect(await createPermissions().getStatus(name)).toBe(expected);
      },
    );
  });
});

describe('iOS permissions', () => {
  test.each([
    ['photos', IOS.PHOTO_LIBRARY],
    ['calendar', IOS.CALENDARS],
    ['reminders', IOS.REMINDERS],
  ])('%s requests %s', async (name, expected) => {
    const { createPermissions, answerPrompt } = setUpIos('granted');
    await createPermissions().request(name);
    expect(answerPrompt.mock.calls).toEqual([[expected]]);
  });

  test('limited photo access is changed in the system picker', async () => {
    const { createPermissions, library } = setUpIos('limited');
    expect(await createPermissions().request('photos')).toBe('limited');
    await createPermissions().selectMorePhotos();
    expect(library.openPhotoPicker).toHaveBeenCalledTimes(1);
  });
});

describe('Android permissions', () => {
  test.each([
    [29, [ANDROID.READ_EXTERNAL_STORAGE, ANDROID.WRITE_EXTERNAL_STORAGE]],
    [30, [ANDROID.READ_EXTERNAL_STORAGE]],
    [32, [ANDROID.READ_EXTERNAL_STORAGE]],
    [33, [ANDROID.READ_MEDIA_IMAGES]],
    [34, [ANDROID.READ_MEDIA_IMAGES, ANDROID.READ_MEDIA_VISUAL_USER_SELECTED]],
  ])('at API level %i, photos requests %j', async (apiLevel, expected) => {
    const { createPermissions, answerPrompt, runPrompt } = setUpAndroid(
      'granted',
      apiLevel,
    );
    expect(await createPermissions().request('photos')).toBe('granted');
    expect(answerPrompt.mock.calls.flat()).toEqual(expected);
    expect(runPrompt).toHaveBeenCalledTimes(1);
  });

  test('limited photo access is inferred, and changed by another request', async () => {
    const { createPermissions, answerPrompt } = setUpAndroid('granted');
    const permissions = createPermissions();
    answerPrompt.mockImplementation(permission =>
      permission === ANDROID.READ_MEDIA_IMAGES ? 'denied' : 'granted',
    );
    expect(await permissions.request('photos')).toBe('limited');

    answerPrompt.mockReturnValue('granted');
    await permissions.selectMorePhotos();
    expect(await permissions.getStatus('photos')).toBe('granted');
  });

  test('reminders share the calendar permission, and photos do not', async () => {
    const permissions = setUpAndroid('denied').createPermissions();
    await permissions.request('calendar');
    expect(await permissions.getStatus('reminders')).toBe('denied');
    expect(await permissions.getStatus('photos')).toBe('undetermined');
  });

  test('disabled notifications are denied where the OS has no prompt', async () => {
    const permissions = setUpAndroid('blocked', 32).createPermissions();
    expect(await permissions.getStatus('notifications')).toBe('denied');
  });
});
