import type { ChatCompletionMessageParam } from 'openai/resources/chat/completions';
import { addDays, getWeekday } from '../../dates/calendar';
import type { EngineRequest } from '../ExtractionEngine';
import { SYSTEM_PROMPT } from './systemPrompt';

const CALENDAR_DAYS_BEFORE = 7;
const CALENDAR_DAYS_AFTER = 14;

/** Lists the days around the capture, so that the model looks "Friday" up and does no arithmetic. */
function formatCalendar(captureDate: string): string {
  return Array.from(
    { length: CALENDAR_DAYS_BEFORE + 1 + CALENDAR_DAYS_AFTER },
    (_, index) => addDays(captureDate, index - CALENDAR_DAYS_BEFORE),
  )
    .map(date => `${getWeekday(date)} ${date}`)
    .join(', ');
}

export function createMessages({
  image,
  capturedAt,
  locale,
}: EngineRequest): ChatCompletionMessageParam[] {
  const captureDate = capturedAt.slice(0, 10);
  const context = [
    `Capture time: ${getWeekday(captureDate)} ${capturedAt}`,
    `Device locale: ${locale}`,
    `Calendar: ${formatCalendar(captureDate)}`,
  ].join('\n');

  return [
    { role: 'system', content: SYSTEM_PROMPT },
    {
      role: 'user',
      content: [
        { type: 'text', text: context },
        {
          type: 'image_url',
          image_url: {
            url: `data:image/jpeg;base64,${image.toString('base64')}`,
            // Small print is unreadable at the 512 px of low detail.
            detail: 'high',
          },
        },
      ],
    },
  ];
}
