import { getDuplicateKey } from '../../domain/conflicts';
import type { ExtractedEvent } from '../../domain/screenshot';
import {
  groupTasks,
  sortByDeadline,
  type TaskGroupName,
  type TaskGroups,
} from '../../domain/taskGroups';
import {
  concatParts,
  createChunkedSelector,
} from '../library/createChunkedSelector';
import type { RootState } from '../types';

export const selectTaskGroups = createChunkedSelector(
  (screenshots, now) =>
    groupTasks(
      screenshots.flatMap(({ tasks }) => tasks),
      now,
    ),
  (parts): TaskGroups => {
    const joinGroup = (name: TaskGroupName) =>
      sortByDeadline(concatParts(parts, part => part[name]));
    return {
      overdue: joinGroup('overdue'),
      today: joinGroup('today'),
      upcoming: joinGroup('upcoming'),
      undated: joinGroup('undated'),
      past: joinGroup('past'),
      done: joinGroup('done'),
    };
  },
);

const selectAddedEventKeys = createChunkedSelector(
  screenshots =>
    new Set(
      screenshots.flatMap(({ events }) =>
        events.filter(({ state }) => state === 'added').map(getDuplicateKey),
      ),
    ),
  keySets => keySets,
);

/** Tells whether an event with the same title and start as the pending `event` has been added. */
export function selectIsAlreadyAdded(
  state: RootState,
  event: ExtractedEvent,
): boolean {
  const key = getDuplicateKey(event);
  return (
    event.state === 'pending' &&
    selectAddedEventKeys(state).some(keys => keys.has(key))
  );
}
