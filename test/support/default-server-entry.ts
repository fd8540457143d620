import { runServerEntry } from './run-server-entry';

await runServerEntry();
