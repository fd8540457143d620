import { expect, test } from 'vitest';
import { contactSchema, createPhoneSchema, formatContact } from './contact';
import { emailSchema } from './email';

const getMessage = (schema, typed) => schema.safeParse(typed).error?.issues[0].message;

test.each(['Sam@Example.com ', '\u200bsam@example.com\u00a0', 'ｓａｍ＠example.com'])(
  'parses the email %j to sam@example.com',
  (typed) => {
    expect(emailSchema.parse(typed)).toBe('sam@example.com');
  },
);

test("keeps an email's apostrophe and plus tag", () => {
  expect(emailSchema.parse("o'test+home@example.com")).toBe("o'test+home@example.com");
});

test("reads an email's curly apostrophe as a straight one", () => {
  expect(emailSchema.parse('o’test@example.com')).toBe("o'test@example.com");
});

test.each([
  'sam',
  'sam@example',
  'sam@example.com, kim@example.com',
  'sam@example.com\nBcc: a@b.co',
  'sam\0@example.com',
])('refuses the email %j', (typed) => {
  expect(getMessage(emailSchema, typed)).toContain('Enter a full email address');
});

test.each([
  '+1 (202) 555-0142',
  '\u202a+1 (202) 555\u20110142\u202c',
  '\u200e+1.202.555.0142',
  '(+1) 202 555 0142',
  '＋１ ２０２ ５５５ ０１４２',
])('parses the phone %j to E.164', (typed) => {
  expect(createPhoneSchema().parse(typed)).toBe('+12025550142');
});

test.each([
  ['US', '(202) 555-0142', '+12025550142'],
  ['US', '1 202 555 0142', '+12025550142'],
  ['US', '0044 7911 123456', '+447911123456'],
  [undefined, '0044 7911 123456', '+447911123456'],
  ['US', '011 44 7911 123456', '+447911123456'],
  ['AU', '0011 44 7911 123456', '+447911123456'],
  ['US', '+52 1 222 123 4568', '+522221234568'],
  ['MX', '1 222 123 4568', '+522221234568'],
  ['FR', '06 12 34 56 78', '+33612345678'],
  ['EG', '٠١٠٠ ١٢٣ ٤٥٦٧', '+201001234567'],
  ['GB', '07700 900123', '+447700900123'],
  ['US', '+44 (0) 7700 900123', '+447700900123'],
])('with the country picker on %s, parses %j', (country, typed, expected) => {
  expect(createPhoneSchema(country).parse(typed)).toBe(expected);
});

test.each([
  ['+1202555ABCD', 'no letters'],
  ['+1 202 555 0142 ext. 5', 'no letters'],
  ['(202) 555-0142', 'country code'],
  ['+1 202 555', 'too short or too long'],
  ['+1 202 555 01422', 'too short or too long'],
])('refuses the phone %j and names the cause', (typed, cause) => {
  expect(getMessage(createPhoneSchema(), typed)).toContain(cause);
});

test.each([{}, { email: 'sam@example.com', phone: '+12025550142' }])(
  'requires exactly one contact, unlike %j',
  (fields) => {
    expect(getMessage(contactSchema, fields)).toContain('either an email address or a phone');
  },
);

test('formats a phone number for display', () => {
  expect(formatContact('+12025550142')).toBe('+1 202 555 0142');
});
