import { createRelayClient } from '../../src/services/createRelayClient';
import type { Services } from '../../src/services/Services';
import { createFakeServices } from '../fakes/createFakeServices';
import { MISSING_IMAGE_URI } from '../fakes/fakePhotoLibrary';
import type { ShowPrompt } from '../fakes/prompts';
import { canvasImagePreparer } from './canvasImagePreparer';
import type { Device } from './Device';

export function createBrowserServices(
  { phone, storedValues, storedImages, resolvePhotoUri }: Device,
  showPrompt: ShowPrompt,
): Services {
  return createFakeServices(phone, {
    storedValues,
    resolvePhotoUri,
    showPrompt,
    relayClient: createRelayClient(
      process.env.EXPO_PUBLIC_DEV_RELAY_URL as string,
    ),
    imagePreparer: canvasImagePreparer,
    imageStore: {
      save: (path, { formDataPart }) =>
        storedImages.writeFiles([[path, formDataPart as Blob]]),
      resolveUri: path => storedImages.resolveUrl(path) ?? MISSING_IMAGE_URI,
      remove: storedImages.removeFile,
      clear: storedImages.clear,
    },
  });
}
