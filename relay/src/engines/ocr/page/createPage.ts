import { detectDateConventions } from '../dates/dateConventions';
import type { RecognizedText } from '../recognition/recognizeText';
import { joinTexts } from '../text';
import { analyzeLayout } from './analyzeLayout';
import { classifyPage } from './classifyPage';
import { findHeading } from './findHeading';
import { splitPassages } from './Passage';
import { readChat } from './readChat';

/** A screenshot's content. `topic` is the category that its words suggest, before any item is found. */
export type Page = ReturnType<typeof createPage>;

export function createPage(
  { lines, bounds, language }: RecognizedText,
  capturedAt: string,
  locale: string,
) {
  const layout = analyzeLayout(lines, bounds);
  const text = joinTexts(layout.blocks);
  const [referenceDate = '', hour, minute] = capturedAt.split(/[T:]/);
  const captureMinutes = 60 * Number(hour) + Number(minute);
  const conventions = detectDateConventions(text, language, locale);
  const dateContext = { ...conventions, referenceDate };
  const chat = layout.isChat ? readChat(layout, dateContext) : undefined;
  const passages =
    chat?.passages ??
    layout.blocks.flatMap(block => splitPassages(block, dateContext));
  const topic = classifyPage(layout);
  const heading = chat ? '' : findHeading(passages, layout, topic === 'travel');
  const content = { ...layout, ...chat, text, passages, heading };
  return { ...content, topic, dateContext, captureMinutes } as const;
}
