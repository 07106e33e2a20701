import BellPlus from 'lucide-react-native/icons/bell-plus';
import BellRing from 'lucide-react-native/icons/bell-ring';
import Check from 'lucide-react-native/icons/check';
import Pencil from 'lucide-react-native/icons/pencil';
import Undo2 from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import type { ExtractedTask } from '../../domain/screenshot';
import { useRunDecision } from '../../hooks/useRunDecision';
import {
  chooseReminder,
  editTask,
  toggleTask,
} from '../../interactions/taskInteractions';
import { Button } from '../Button/Button';
import { CheckMark } from '../CheckMark/CheckMark';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Touchable } from '../Touchable/Touchable';
import { styles } from './TaskRow.styles';
import { TaskSummary } from './TaskSummary';

interface TaskRowProps {
  task: ExtractedTask;
  /** Shows labelled buttons below the text, in place of the checkbox and the bell. */
  isExpanded?: boolean;
  /** Names the task's screenshot, and makes the text lead there instead of to the editor. */
  source?: { title: string; onPress: () => void };
}

export const TaskRow = memo(function TaskRow({
  task,
  isExpanded,
  source,
}: TaskRowProps) {
  const runDecision = useRunDecision();
  const isDone = task.state === 'done';
  const isReminded = task.state === 'reminded';
  const summary = <TaskSummary task={task} sourceTitle={source?.title} />;
  const toggleDone = () => runDecision(toggleTask(task));
  const openEditor = () => runDecision(editTask(task));
  const reminderAction = {
    label: isReminded ? 'Change reminder' : 'Create reminder',
    icon: isReminded ? BellRing : BellPlus,
    onPress: () => runDecision(chooseReminder(task)),
  };

  return (
    <Column role="group" aria-label={`Task: ${task.text}`} gap={8}>
      {isExpanded ? (
        <>
          <Row>
            <Column fill>{summary}</Column>
            <IconButton icon={Pencil} label="Edit task" onPress={openEditor} />
          </Row>
          <Row wrap gap={8}>
            {!isDone && (
              <Button
                {...reminderAction}
                variant="tint"
                style={styles.action}
              />
            )}
            <Button
              label={isDone ? 'Reopen' : 'Mark done'}
              icon={isDone ? Undo2 : Check}
              variant="link"
              style={!isDone && styles.action}
              onPress={toggleDone}
            />
          </Row>
        </>
      ) : (
        <Row gap={4}>
          <Touchable
            role="checkbox"
            aria-label={`Mark done: ${task.text}`}
            aria-checked={isDone}
            style={styles.checkbox}
            onPress={toggleDone}
          >
            <CheckMark isChecked={isDone} />
          </Touchable>
          <Touchable
            accessibilityHint={
              source ? 'Opens its screenshot' : 'Edits the task'
            }
            style={styles.summary}
            onPress={source?.onPress ?? openEditor}
          >
            {summary}
          </Touchable>
          {!isDone && (
            <IconButton
              {...reminderAction}
              variant={isReminded ? 'tint' : 'outline'}
            />
          )}
        </Row>
      )}
    </Column>
  );
});
