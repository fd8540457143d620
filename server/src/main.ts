import { createBaseServices } from './adapters/create-base-services';
import { parseSettings } from './settings';
import { startServer } from './start-server';

const settings = parseSettings(process.env);
const server = await startServer(settings, createBaseServices(settings));
server.context.logger.info({ port: settings.PORT }, 'Server is listening');

process.once('SIGTERM', server.stop);
process.once('SIGINT', server.stop);
