import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { taskFieldsSchema } from '../../domain/itemForms';
import type { ExtractedTask } from '../../domain/screenshot';
import { useDecisionSheet } from '../../hooks/useDecisionSheet';
import type { Outcome } from '../../interactions/decisions';
import type { CloseOverlay } from '../Overlay/overlayStack';

export interface TaskFormProps {
  task: ExtractedTask;
  close: CloseOverlay<Outcome>;
}

export function useTaskForm({ task, close }: TaskFormProps) {
  const form = useForm({
    resolver: zodResolver(taskFieldsSchema),
    defaultValues: { text: task.text, due: task.due },
  });
  return { form, ...useDecisionSheet(close, form.formState.isDirty) };
}
