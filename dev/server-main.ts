import { exitWithStartupError } from '../server/src/lifecycle/startup-error';
import { stopOnSignal } from '../server/src/lifecycle/stop-on-signal';
import { printSummary } from './print-summary';
import { startDevBackend } from './start-dev-backend';

const backend = await startDevBackend({ publicHost: '127.0.0.1' }).catch(exitWithStartupError);
stopOnSignal(backend.stop);
printSummary(backend);
