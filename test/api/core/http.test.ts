import { endpointsByFeature } from '@semestay/contract/endpoints';
import { afterAll, expect, test } from 'vitest';
import { routes } from '../../../server/src/http/routes';
import { queueMail } from '../../../server/src/workflows/alerts/delivery';
import { startTestServer } from '../../support/test-server';

const server = await startTestServer();
afterAll(server.stop);

test('serves exactly the endpoints of the contract', () => {
  const describeEndpoint = ({ method, path }) => `${method} ${path}`;
  const declared = Object.values(endpointsByFeature).flatMap(Object.values).map(describeEndpoint);
  const served = routes.map((route) => describeEndpoint(route.endpoint));
  expect(served.toSorted()).toEqual(declared.toSorted());
});

test('refuses an unknown path with a reason', async () => {
  const response = await server.api.request('GET', '/unknown');
  expect(response).toMatchObject({ status: 404, body: { reason: 'not_found' } });
});

test.each(['/unknown', '/l/3f2b8c1e'])('shows a browser a page for %s', async (path) => {
  const response = await fetch(server.url + path, { headers: { Accept: 'text/html,*/*;q=0.8' } });
  expect(response.status).toBe(404);
  expect(await response.text()).toContain('<h1>We can’t find that page</h1>');
});

test('delivers queued mail over SMTP with its text unchanged', async () => {
  const mail = { to: 'zoe@example.com', subject: 'Zoë 🏠', text: "<b>100%</b> O'Test 家\n" };
  await queueMail(server.database, mail);
  expect(await server.listMessages(mail.to)).toEqual([mail]);
});

test('sends no mail from a transaction that rolls back', async () => {
  const transactionResult = server.database.runTransaction(async (transaction) => {
    await queueMail(transaction, { to: 'kim@example.com', subject: 'Hello', text: 'Hello' });
    throw new Error('Forced rollback');
  });
  await expect(transactionResult).rejects.toThrow('Forced rollback');
  expect(await server.listMessages('kim@example.com')).toEqual([]);
});
