import type { Passage } from '../interpretation/Page';
import { trimPunctuation } from '../text';
import { DEADLINE_CUES, DEADLINE_PREPOSITIONS } from '../vocabulary/tasks';

/** Returns the date that `passage` words as a deadline: "by Friday", "due 3 June". */
export const findDeadline = ({ text, mentions }: Passage) =>
  mentions.find(
    mention =>
      DEADLINE_CUES.anywhere.test(text) ||
      DEADLINE_PREPOSITIONS.atStart.test(mention.text) ||
      DEADLINE_PREPOSITIONS.atEnd.test(
        trimPunctuation(text.slice(0, mention.index)),
      ),
  );
