import { createFakeServices } from '../../dev/fakes/createFakeServices';
import { createPhone } from '../../dev/fakes/phone';
import type { PhoneState } from '../../dev/fakes/phoneState';
import type { Prompt, ShowPrompt } from '../../dev/fakes/prompts';
import type { ExtractionClient } from '../../src/services/ExtractionClient';
import { createMemoryImages } from './memoryImages';

interface TestPhoneOptions extends Partial<PhoneState> {
  /** Answers OS prompts. The default allows everything. */
  showPrompt?: ShowPrompt;
  /** Receives the uploads. Without it, `modelMode` defaults to `canned`. */
  relayClient?: ExtractionClient;
}

const UNREACHABLE_RELAY: ExtractionClient = {
  extract: async () => ({ kind: 'unreachable' }),
};

/** Creates a simulated phone and the app's `Services` on it, all in memory. */
export function createTestPhone({
  showPrompt = async () => 'allow',
  relayClient,
  ...state
}: TestPhoneOptions = {}) {
  const phone = createPhone({
    modelMode: relayClient ? 'relay' : 'canned',
    ...state,
  });
  const { storedImages, temporaryImages, ...imageServices } =
    createMemoryImages(phone);
  const storedValues = new Map<string, string>();
  const shownPrompts: Prompt[] = [];

  const services = createFakeServices(phone, {
    ...imageServices,
    storedValues,
    relayClient: relayClient ?? UNREACHABLE_RELAY,
    showPrompt(prompt) {
      shownPrompts.push(prompt);
      return showPrompt(prompt);
    },
  });

  return {
    phone,
    services,
    shownPrompts,
    storedValues,
    storedImages,
    temporaryImages,
  };
}

export type TestPhone = ReturnType<typeof createTestPhone>;
