import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { createUserWithPassword, TEST_PASSWORD } from '../../support/accounts';
import { createBooking } from '../../support/bookings';
import { createConversation } from '../../support/chat';
import { createListing, generatePhoto } from '../../support/listings';
import { findFreePort } from '../../support/ports';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';
import { submitVendorPage } from '../../support/vendor-pages';

const server = await startTestServer();

/** Jest cannot load the server's modules, so its tests call these over HTTP. */
const fixtures = {
  createUser: () => createUser(server),
  createUserWithPassword: async () => ({
    ...(await createUserWithPassword(server)),
    password: TEST_PASSWORD,
  }),
  createBooking: (options) => createBooking(server, options),
  createConversation: () => createConversation(server),
  async createListing() {
    const provider = await createUser(server, { name: 'Maya Chen' });
    return { provider, listing: await createListing(provider, { availableTo: '2027-07-31' }) };
  },
  generatePhoto: () => generatePhoto(),
  submitVendorPage: ({ url, choice }) => submitVendorPage(url, choice),
};

const port = await findFreePort();
createServer(async (request, response) => {
  try {
    const { name, options } = Object(await json(request));
    response.end(JSON.stringify(await fixtures[name](options)));
  } catch (error) {
    response.writeHead(500).end(String(error));
  }
}).listen(port, '127.0.0.1', () => {
  process.send?.({ TEST_API_URL: server.url, TEST_FIXTURES_URL: `http://127.0.0.1:${port}` });
});

// The IPC channel also closes when Jest dies.
process.once('disconnect', () => server.stop().finally(() => process.exit()));
