import fc from 'fast-check';
import { createFilterSelector } from '../../src/store/library/createChunkedSelector';
import { selectScreenshot } from '../../src/store/library/librarySelectors';
import {
  screenshotsRemoved,
  screenshotsSaved,
  selectScreenshots,
} from '../../src/store/library/librarySlice';
import { rootReducer } from '../../src/store/rootReducer';
import { createUnreadRecord } from '../support/records';

const isFailed = ({ status }) => status === 'failed';

test('a chunked selector and the id index agree with the whole library after any changes', () => {
  const selectFailed = createFilterSelector(isFailed);
  const initialState = rootReducer(
    undefined,
    screenshotsSaved(
      Array.from({ length: 299 }, (_, index) => createUnreadRecord(2 * index)),
    ),
  );
  const change = fc.tuple(
    fc.constantFrom(screenshotsSaved, screenshotsRemoved),
    fc.nat(600),
    fc.constantFrom('queued', 'failed'),
  );

  fc.assert(
    fc.property(fc.array(change, { minLength: 1, maxLength: 20 }), changes => {
      let state = initialState;
      for (const [createAction, index, status] of changes) {
        const record = createUnreadRecord(index, { status });
        state = rootReducer(state, createAction([record]));
        expect(selectFailed(state)).toEqual(
          selectScreenshots(state).filter(isFailed),
        );
        expect(selectScreenshot(state, record.id)).toBe(
          createAction === screenshotsSaved ? record : undefined,
        );
      }
    }),
    { seed: 1, numRuns: 40 },
  );
});
