import { createAppStore } from '../../../../src/store/createAppStore';
import { addEvents } from '../../../../src/store/items/addEvents';
import { selectScreenshot } from '../../../../src/store/library/librarySelectors';
import { saveScreenshots } from '../../../../src/store/library/saveScreenshots';
import { createTestPhone } from '../../../support/createTestPhone';
import { createRecord, TEST_TIME } from '../../../support/records';

/** Launches the store with one record that holds `reply`, and a clock stopped at `TEST_TIME`. */
export function launchStore(reply: Parameters<typeof createRecord>[1]) {
  const { phone, services } = createTestPhone();
  let now = TEST_TIME;
  const store = createAppStore({ ...services, clock: { now: () => now } });
  const record = createRecord(0, reply);
  store.dispatch(saveScreenshots([record]));
  const getRecord = () => selectScreenshot(store.getState(), record.id);

  return {
    store,
    phone,
    getRecord,
    /** Returns the contents of the calendar afterwards. */
    async addAllEvents() {
      await store.dispatch(addEvents(getRecord().events));
      return phone.getState().calendarEntries;
    },
    /** Returns to the foreground at `timestamp`, and returns the state. */
    resumeAt(timestamp: number) {
      phone.setState({ isForeground: false });
      now = timestamp;
      phone.setState({ isForeground: true });
      return store.getState();
    },
  };
}
