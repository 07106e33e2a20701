import { memo } from 'react';
import type { ExtractedTask } from '../../domain/screenshot';
import { useScreenshot } from '../../hooks/useAppSelector';
import { useOpenDetail } from '../../hooks/useOpenDetail';
import { TaskRow } from './TaskRow';

/** A task shown apart from its screenshot, which it names and leads to. */
export const SourcedTaskRow = memo(function SourcedTaskRow({
  task,
}: {
  task: ExtractedTask;
}) {
  const screenshot = useScreenshot(task.screenshotId);
  const openDetail = useOpenDetail(task.screenshotId);
  // A row that is leaving its list has the former version of `task`.
  const currentTask =
    screenshot?.tasks.find(({ id }) => id === task.id) ?? task;
  return (
    <TaskRow
      task={currentTask}
      source={{ title: screenshot?.title ?? '', onPress: openDetail }}
    />
  );
});
