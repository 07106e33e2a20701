import { create } from 'zustand';
import type { Prompt, PromptAnswer, ShowPrompt } from '../fakes/prompts';

interface PendingPrompt {
  id: number;
  prompt: Prompt;
  onAnswer: (answer: PromptAnswer) => void;
}

const usePromptQueue = create<PendingPrompt[]>(() => []);
let lastPromptId = 0;

/** Queues `prompt`: like the OS, the screen shows one at a time. */
export const showPrompt: ShowPrompt = prompt =>
  new Promise(resolve => {
    function onAnswer(answer: PromptAnswer) {
      usePromptQueue.setState(queue => queue.slice(1), true);
      resolve(answer);
    }
    usePromptQueue.setState(
      queue => [...queue, { id: ++lastPromptId, prompt, onAnswer }],
      true,
    );
  });

export function useCurrentPrompt(): PendingPrompt | undefined {
  return usePromptQueue(queue => queue[0]);
}
