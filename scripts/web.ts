import { runCommand } from './command';
import { serveWeb } from './serve';

// Fixed, since a browser keeps the records under the address.
const port = Number(process.env.PORT || 4810);

runCommand(async () => {
  await serveWeb(port);
  console.log(`Spine Tracker is at http://127.0.0.1:${port}`);
});
