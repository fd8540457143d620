import { createBaseServices } from './adapters/create-base-services';
import { exitWithStartupError } from './lifecycle/startup-error';
import { stopOnSignal } from './lifecycle/stop-on-signal';
import { parseSettings } from './settings';
import { startServer } from './start-server';

async function startProductionServer(): Promise<void> {
  const settings = parseSettings(process.env);
  // Payment, identity, SMS and push adapters are added here. See docs/adapters.md.
  const services = createBaseServices(settings);
  const server = await startServer(settings, services);
  stopOnSignal(server.stop);
}

await startProductionServer().catch(exitWithStartupError);
