import { render, screen, userEvent } from '@testing-library/react-native';
import { createPermissions } from '../../dev/fakes/phone';
import { App } from '../../src/App';
import { createAppStore } from '../../src/store/createAppStore';
import { createTestPhone } from '../support/createTestPhone';
import { createPhoto, TEST_TIME } from '../support/records';

const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };

// React Native loads its modules lazily, so a cold run compiles them during the test.
jest.setTimeout(240_000);

// The browser tests run on react-native-web. This one runs on React Native's own components.
test('the core job works on the native renderer', async () => {
  jest.useFakeTimers({ now: TEST_TIME });
  const user = userEvent.setup();
  const pressControl = async (role, name) =>
    user.press((await screen.findAllByRole(role, { name })).at(-1));
  const { phone, services } = createTestPhone({
    photos: [createPhoto(0)],
    permissions: createPermissions('granted'),
  });
  render(
    <App
      store={createAppStore(services)}
      safeAreaInsets={SAFE_AREA_INSETS}
      fontScale={1}
    />,
  );

  await pressControl('button', 'Skip');
  await pressControl('button', 'Allow Photos');
  await pressControl('button', 'Add screenshots');
  await pressControl('checkbox', /^Screenshot/);
  await pressControl('button', 'Process 1');
  await pressControl('button', 'Review');
  await pressControl('button', 'Add to calendar');
  await pressControl('button', 'Create reminder');
  await pressControl('button', /^In 1 hour/);

  expect(await screen.findByText('All caught up')).toBeOnTheScreen();
  expect(phone.getState()).toMatchObject({
    calendarEntries: [{ title: 'TP 205', start: '2027-06-03T13:40:00.000Z' }],
    reminders: [
      { title: 'Check in online', alarmAt: '2027-01-07T15:41:00.000Z' },
    ],
  });
});
