// `npm test` runs this last, so that it leaves no database behind.
import { dropTemplates } from './test-database';

await dropTemplates();
