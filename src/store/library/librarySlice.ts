import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
} from '@reduxjs/toolkit';
import {
  compareNewestFirst,
  requeueInterruptedJob,
  type Screenshot,
} from '../../domain/screenshot';
import { storageCleared, storageLoaded } from '../storageActions';

interface LibraryState {
  /** Newest first. */
  screenshots: Screenshot[];
  /** The number of stored values that this launch could not read. */
  unreadableCount: number;
}

const initialState: LibraryState = { screenshots: [], unreadableCount: 0 };

/**
 * Replaces the array without drafting it. The shallow `freeze` also keeps Immer from walking every
 * record, which would cost more than all the rest of a change.
 */
function replaceScreenshots(
  state: LibraryState,
  getReplacement: (screenshots: Screenshot[]) => Screenshot[],
): void {
  state.screenshots = freeze(getReplacement(original(state).screenshots));
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    screenshotsSaved(state, { payload }: PayloadAction<Screenshot[]>) {
      replaceScreenshots(state, screenshots => {
        const unplaced = new Map(
          payload.map(screenshot => [screenshot.id, screenshot]),
        );
        const updated = screenshots.map(screenshot => {
          const replacement = unplaced.get(screenshot.id);
          if (replacement) unplaced.delete(screenshot.id);
          return replacement ?? screenshot;
        });
        return unplaced.size === 0
          ? updated
          : [...unplaced.values(), ...updated].sort(compareNewestFirst);
      });
    },
    screenshotsRemoved(state, { payload }: PayloadAction<Screenshot[]>) {
      const removedIds = new Set(payload.map(({ id }) => id));
      replaceScreenshots(state, screenshots =>
        screenshots.filter(({ id }) => !removedIds.has(id)),
      );
    },
    unreadableDataAcknowledged(state) {
      state.unreadableCount = 0;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        replaceScreenshots(state, () =>
          payload.screenshots
            .map(requeueInterruptedJob)
            .sort(compareNewestFirst),
        );
        state.unreadableCount = payload.unreadableCount;
      })
      .addCase(storageCleared, () => initialState),
  selectors: {
    selectScreenshots: state => state.screenshots,
    selectUnreadableCount: state => state.unreadableCount,
  },
});

export const {
  screenshotsRemoved,
  screenshotsSaved,
  unreadableDataAcknowledged,
} = librarySlice.actions;
export const { selectScreenshots, selectUnreadableCount } =
  librarySlice.selectors;
