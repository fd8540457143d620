import { afterAll, describe, expect, test } from 'vitest';
import { withClient } from '../../../dev/postgres';
import { ensureSchoolData } from '../../../server/src/database/school-data/ensure-school-data';
import { createUserWithPassword, generateEmail, requestCode } from '../../support/accounts';
import { readRunbookSections, runRunbookSection } from '../../support/runbook';
import { startTestServer } from '../../support/test-server';
import { createUser } from '../../support/users';

const server = await startTestServer();
afterAll(server.stop);

describe('the school email', () => {
  const confirmSchoolEmail = async (user, email) =>
    user.request(
      'POST',
      '/me/school-email/verify',
      await requestCode(server, '/me/school-email', { email }, user),
    );

  test('earns a badge that names its school, whatever school was typed', async () => {
    const user = await createUserWithPassword(server);
    await user.patch('/me', { school: 'Harvard' });
    const { body } = await confirmSchoolEmail(user, generateEmail('umich.edu'));
    expect(body.badges.confirmedSchool).toBe('University of Michigan');
  });

  test("is refused beside its field when the domain is no school's", async () => {
    const user = await createUserWithPassword(server);
    const response = await user.request('POST', '/me/school-email', { email: generateEmail() });
    expect(response.body).toMatchObject({
      reason: 'unknown_school',
      fields: { email: expect.any(String) },
    });
  });

  test.each([
    ['sciencespo.fr', "Institut d'Etudes Politiques de Paris (Sciences Po)"],
    ['torontomu.ca', 'Toronto Metropolitan University'],
    ['tamu.edu', 'Texas A&M University'],
    ['shenkar.ac.il', 'Shenkar School of Engineering & Design'],
    ['buckeyemail.osu.edu', 'The Ohio State University'],
    ['stanford.edu', 'Stanford University'],
    ['cs.ox.ac.uk', 'University of Oxford'],
    ['mail.utoronto.ca', 'University of Toronto'],
    ['nyu.edu', 'New York University'],
    ['berkeley.edu', 'University of California, Berkeley'],
    ['columbia.edu', 'Columbia University'],
    ['bu.edu', 'Boston University'],
    ['iitb.ac.in', 'Indian Institute of Technology Bombay'],
    ['zju.edu.cn', 'Zhejiang University'],
    ['connect.hku.hk', 'University of Hong Kong'],
    ['stu.sufe.edu.cn', 'sufe.edu.cn'],
    ['example.edu.ng', 'example.edu.ng'],
    ['students.example.ac.in', 'example.ac.in'],
    ['harvard.example.edu', 'example.edu'],
  ])('at %s earns the badge %s', async (domain, name) => {
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail(domain));
    expect((await user.get('/me')).badges.confirmedSchool).toBe(name);
  });

  test.each([
    'sam@alumni.stanford.edu',
    'sam@alumni.example.edu',
    'sam@umich.edu.example.com',
    'umich.edu@example.com',
    'sam@free.edu.tf',
    'sam@australia.edu',
    'sam@alumni.pku.edu.cn',
    'sam@graduate.hku.hk',
    'sam@o365.nuu.edu.tw',
    'sam@p4ed.com',
    'sam@ac.in',
  ])('%s is refused', async (email) => {
    const { body } = await (
      await createUser(server)
    ).request('POST', '/me/school-email', { email });
    expect(body.reason).toBe('unknown_school');
  });

  test('of a school that support added earns its badge', async () => {
    await runRunbookSection(server, readRunbookSections('moderation.md').get('Adding a school'));
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail('college.example'));
    expect((await user.get('/me')).badges.confirmedSchool).toBe('Example College');
  });

  test('can be removed with its badge', async () => {
    const user = await createUser(server);
    await confirmSchoolEmail(user, generateEmail('umich.edu'));
    expect(await user.delete('/me/school-email')).toMatchObject({
      schoolEmail: null,
      badges: { confirmedSchool: null },
    });
  });

  test('gets a readable name when a new school list is loaded', async () => {
    const user = await createUser(server, { confirmedSchool: 'osu.edu' });
    await server.database.execute("UPDATE users SET school_email = 'old@osu.edu' WHERE id = $1", [
      user.id,
    ]);
    await server.database.execute(
      "UPDATE school_domains SET list_version = '0' WHERE list_version > '0'",
    );
    await withClient(server.databaseUrl, ensureSchoolData);
    expect((await user.get('/me')).badges.confirmedSchool).toBe('The Ohio State University');
  });

  test('earns only one account a badge, also under a plus tag', async () => {
    await confirmSchoolEmail(await createUserWithPassword(server), 'robin@example.edu');
    const response = await confirmSchoolEmail(
      await createUserWithPassword(server),
      'robin+2@example.edu',
    );
    expect(response.body.reason).toBe('contact_in_use');
  });
});
