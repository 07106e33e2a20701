import { detectDateConventions } from '../dates/dateConventions';
import type { Language } from '../language';
import type { Layout } from '../layout/analyzeLayout';
import { type Page, splitPassages } from './Page';
import { readChat } from './readChat';

export function createPage(
  layout: Layout,
  language: Language,
  capturedAt: string,
  locale: string,
): Page {
  const { blocks } = layout;
  const captureDate = capturedAt.slice(0, 10);
  const captureTime =
    60 * Number(capturedAt.slice(11, 13)) + Number(capturedAt.slice(14, 16));
  const conventions = detectDateConventions(
    blocks.map(({ text }) => text).join('\n'),
    language,
    locale,
  );
  const content = layout.isChat
    ? readChat(layout, captureDate, conventions)
    : {
        passages: blocks.flatMap(block =>
          splitPassages(block, captureDate, conventions),
        ),
      };
  return { ...layout, ...content, captureDate, captureTime, conventions };
}
