import { runUntilTerminated } from './processes';
import { servePreview } from './servePreview';

runUntilTerminated(async () => {
  console.log(`The production build is ready at ${await servePreview()}`);
});
