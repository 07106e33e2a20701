import {
  createSlice,
  freeze,
  original,
  type PayloadAction,
  prepareAutoBatched,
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
  indexesById: Record<string, number>;
  /** The number of stored values that this launch could not read. */
  unreadableCount: number;
}

const initialState: LibraryState = {
  screenshots: [],
  indexesById: {},
  unreadableCount: 0,
};

/** Reducers read the undrafted state, and a shallow `freeze` keeps Immer from walking every record. */
function setScreenshots(state: LibraryState, screenshots: Screenshot[]): void {
  const indexesById: Record<string, number> = {};
  screenshots.forEach(({ id }, index) => (indexesById[id] = index));
  state.screenshots = freeze(screenshots);
  state.indexesById = freeze(indexesById);
}

export const librarySlice = createSlice({
  name: 'library',
  initialState,
  reducers: {
    screenshotsSaved: {
      // The saves of one frame share a render.
      prepare: prepareAutoBatched<Screenshot[]>(),
      reducer(state, { payload }: PayloadAction<Screenshot[]>) {
        const { screenshots, indexesById } = original(state);
        const updated = [...screenshots];
        const added: Screenshot[] = [];
        for (const screenshot of payload) {
          const index = indexesById[screenshot.id];
          if (index === undefined) added.push(screenshot);
          else updated[index] = screenshot;
        }
        if (added.length === 0) state.screenshots = freeze(updated);
        else
          setScreenshots(state, added.concat(updated).sort(compareNewestFirst));
      },
    },
    screenshotsRemoved(state, { payload }: PayloadAction<Screenshot[]>) {
      const removedIds = new Set(payload.map(({ id }) => id));
      setScreenshots(
        state,
        original(state).screenshots.filter(({ id }) => !removedIds.has(id)),
      );
    },
    unreadableDataAcknowledged(state) {
      state.unreadableCount = 0;
    },
  },
  extraReducers: builder =>
    builder
      .addCase(storageLoaded, (state, { payload }) => {
        setScreenshots(
          state,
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
