import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_LENGTHS } from '@snapsprig/contract';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useForm, useWatch } from 'react-hook-form';
import type { EventTiming } from '../../domain/eventTiming';
import { type EventFields, eventFieldsSchema } from '../../domain/itemForms';
import type { ExtractedEvent } from '../../domain/screenshot';
import { formatConflict } from '../../format/formatEvents';
import { useNow } from '../../hooks/useAppSelector';
import { useConflict } from '../../hooks/useConflict';
import { useDecisionSheet } from '../../hooks/useDecisionSheet';
import { useDestination } from '../../hooks/useDestination';
import { useRunExclusively } from '../../hooks/useRunExclusively';
import type { Decision, Outcome } from '../../interactions/decisions';
import { pickDestination } from '../../interactions/pickDestination';
import { Button } from '../Button/Button';
import { Chip } from '../Chip/Chip';
import { ColorDot } from '../ColorDot/ColorDot';
import { SelectField } from '../Field/Field';
import { FormTextField } from '../Field/FormTextField';
import { Row } from '../Layout/Layout';
import type { CloseOverlay } from '../Overlay/overlayStack';
import { Sheet } from '../Sheet/Sheet';
import { SourceLink } from '../SourceQuote/SourceLink';
import { TimingFields } from './TimingFields';

export interface EventSheetAction {
  label: string;
  buildDecision: (fields: EventFields) => Decision;
}

interface EventSheetProps {
  title: string;
  event: ExtractedEvent;
  /** The main action first. */
  actions: EventSheetAction[];
  close: CloseOverlay<Outcome>;
}

export function EventSheet({
  title: sheetTitle,
  event,
  actions,
  close,
}: EventSheetProps) {
  const now = useNow();
  const runExclusively = useRunExclusively();
  const { control, formState, handleSubmit, setValue } = useForm({
    resolver: zodResolver(eventFieldsSchema),
    defaultValues: { ...event, location: event.location ?? '' },
  });
  const { isBusy, submitDecision, dismissSheet } = useDecisionSheet(
    close,
    formState.isDirty,
  );
  const [title, allDay, start, end, calendarId] = useWatch({
    control,
    name: ['title', 'allDay', 'start', 'end', 'calendarId'],
  });
  const calendar = useDestination('calendar', calendarId);
  const conflict = useConflict({ id: event.id, title, allDay, start, end });

  const setTiming = (timing: EventTiming) => {
    for (const name of ['allDay', 'start', 'end'] as const) {
      setValue(name, timing[name], {
        shouldDirty: true,
        shouldValidate: name === 'end',
      });
    }
  };
  const pickCalendar = async () => {
    const pickedId = await runExclusively(
      pickDestination('calendar', 'Calendar', calendarId),
    );
    if (pickedId) setValue('calendarId', pickedId, { shouldDirty: true });
  };

  return (
    <Sheet
      title={sheetTitle}
      onDismiss={dismissSheet}
      footer={actions.map(({ label, buildDecision }, index) => (
        <Button
          key={label}
          label={label}
          {...(index === 0
            ? { isLarge: true, isBusy }
            : { variant: 'subtle', disabled: isBusy })}
          onPress={handleSubmit(fields =>
            submitDecision(buildDecision(fields)),
          )}
        />
      ))}
    >
      <SourceLink item={event} />
      <FormTextField
        control={control}
        name="title"
        label="Title"
        maxLength={MAX_LENGTHS.title}
      />
      <TimingFields
        timing={{ allDay, start, end }}
        event={event}
        endError={formState.errors.end?.message}
        onChange={setTiming}
      />
      <FormTextField
        control={control}
        name="location"
        label="Location"
        placeholder="None"
        maxLength={MAX_LENGTHS.location}
      />
      {event.state !== 'added' && (
        <SelectField
          label="Calendar"
          value={calendar?.title ?? 'Default calendar'}
          leading={calendar && <ColorDot color={calendar.color} />}
          onPress={pickCalendar}
        />
      )}
      {conflict !== undefined && (
        <Row>
          {conflict ? (
            <Chip
              tone="warning"
              icon={TriangleAlert}
              label={formatConflict(conflict, now)}
            />
          ) : (
            <Chip
              tone="positive"
              icon={CircleCheck}
              label="Nothing else in your calendar then"
            />
          )}
        </Row>
      )}
    </Sheet>
  );
}
