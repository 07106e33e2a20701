import { MAX_LENGTHS } from '@snapsprig/contract';
import X from 'lucide-react-native/icons/x';
import { useController } from 'react-hook-form';
import { toLocalDate } from '../../domain/dates';
import { formatDateValue } from '../../format/formatDates';
import { formatAmbiguities } from '../../format/formatEvents';
import { useNow } from '../../hooks/useAppSelector';
import { createDecision } from '../../interactions/decisions';
import { deleteTask, saveTask } from '../../store/items/taskThunks';
import { Button } from '../Button/Button';
import { pickDateTime } from '../DateTimeSheet/DateTimeSheet';
import { SelectField } from '../Field/Field';
import { FormTextField } from '../Field/FormTextField';
import { IconButton } from '../IconButton/IconButton';
import { Column, Row } from '../Layout/Layout';
import { Sheet } from '../Sheet/Sheet';
import { SourceLink } from '../SourceQuote/SourceLink';
import { type TaskFormProps, useTaskForm } from './useTaskForm';

export function TaskSheet({
  task,
  isNew,
  close,
}: TaskFormProps & { isNew?: boolean }) {
  const now = useNow();
  const { form, isBusy, submitDecision, dismissSheet } = useTaskForm({
    task,
    close,
  });
  const { value: due, onChange: setDue } = useController({
    control: form.control,
    name: 'due',
  }).field;

  const pickDue = async () => {
    const pickedDue = await pickDateTime({
      title: 'Due',
      initialValue: due ?? toLocalDate(now),
      isTimeOptional: true,
    });
    if (pickedDue) setDue(pickedDue);
  };
  const submitForm = form.handleSubmit(fields =>
    submitDecision(
      createDecision(`Saved: ${fields.text}`, saveTask(task, fields)),
    ),
  );

  return (
    <Sheet
      title={isNew ? 'New task' : 'Edit task'}
      onDismiss={dismissSheet}
      footer={
        <>
          <Button label="Save" isLarge isBusy={isBusy} onPress={submitForm} />
          {!isNew && (
            <Button
              label="Delete task"
              variant="subtle"
              disabled={isBusy}
              onPress={() =>
                submitDecision(
                  createDecision(`Deleted: ${task.text}`, deleteTask(task)),
                )
              }
            />
          )}
        </>
      }
    >
      <SourceLink item={task} />
      <FormTextField
        control={form.control}
        name="text"
        label="Task"
        maxLength={MAX_LENGTHS.taskText}
      />
      <Row gap={4}>
        <Column fill>
          <SelectField
            label="Due"
            value={due === null ? 'No due date' : formatDateValue(due, now)}
            warning={
              due === task.due
                ? formatAmbiguities(task.dateAmbiguities)
                : undefined
            }
            onPress={pickDue}
          />
        </Column>
        {due !== null && (
          <IconButton
            icon={X}
            label="Clear due date"
            variant="plain"
            onPress={() => setDue(null)}
          />
        )}
      </Row>
    </Sheet>
  );
}
