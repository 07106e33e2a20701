import type { Day, Time } from '../dates/readDates';
import type { Passage } from '../page/Passage';

/** An event before its dates are formatted. The first of its `sources` has the day. */
export interface Plan {
  name?: string;
  day: Day;
  time?: Time;
  location?: string;
  sources: Passage[];
}
