import { expect, test } from 'vitest';
import { detectSafetyNotice } from './detect-safety-notice';

// All examples are model-written and model-labelled. The patterns were tuned on them.

test.each([
  'Just Zelle me the deposit and the room is yours',
  'can you venmo me $500 to hold it?',
  'I only accept Western Union.',
  'Please wire the first month to my account today.',
  'Let’s skip the app, you can pay me directly and save on fees',
  'It’s easier if we do the payment outside the app',
  'Do you have CashApp?',
  'Buy two $200 gift cards and send me the numbers',
  'I take bitcoin or USDT for the deposit',
  'My IBAN is DE00 0000 0000, send the rent there',
  'I need the deposit today. Zelle works.',
  'Don’t pay through the app, it takes too long',
  'Bring the deposit in cash when you come',
  'Mail a cashier’s check and I will post the keys',
  'Send it by PayPal friends and family',
  'I am abroad so I can’t show it, please send a bank transfer to reserve',
  'V3NM0 me the rent',
  'Ｚｅｌｌｅ me the deposit',
  'Ven\u200Bmo me the deposit',
  'We could settle the rent off-platform',
  'the app holds my money for ages, any chance you could just send it to my bank?',
  'Routing number 000000000, account number 0000. Let me know once it’s done',
  'Pay the application fee at this link and I’ll approve you: rentals.example/pay',
  'Let’s move to WhatsApp and sort out the deposit there',
  'I can’t show the room just wire the deposit',
  'This is not a scam, just wire me the money',
])('warns about payment: %s', (body) => {
  expect(detectSafetyNotice(body)).toBe('outside_payment');
});

test.each([
  'Send me the verification code you just got',
  'What’s the 6-digit code?',
  'I texted you a code to prove you are real. Can you tell me what it says?',
  'pls share the OTP',
  'Confirm the verification code here so I can release the keys',
  'You’ll get a code on your phone, read it back to me',
  'I need your login code to confirm the booking',
  'Give me your password so I can sign for you',
  'Can you forward the six digit number that Semestay emailed?',
])('warns about a code: %s', (body) => {
  expect(detectSafetyNotice(body)).toBe('sign_in_code');
});

test.each([
  'Rent is $950 a month and the deposit is $500.',
  'When is rent due?',
  'I’ll pay the deposit in the app tonight',
  'Can you send the agreement so I can pay?',
  'Does the rent include utilities, or do I pay those separately?',
  'The payment is held in escrow until you move in',
  'I don’t use Venmo, let’s keep it in the app',
  'Never pay outside the app',
  'Someone on another site asked for a wire transfer, total scam',
  'I’m a transfer student, and rent near campus is wild',
  'There is wired internet and a wire shelf in the closet, all in the rent',
  'I’ll Venmo you for the pizza',
  'Parking is outside the building and costs $40',
  'The bus goes directly to campus. Rent is $800.',
  'What’s the zip code?',
  'I’ll text you the door code on move-in day',
  'Can you send me the code for the lockbox?',
  'What’s the wifi password?',
  'Never share your verification code with anyone',
  'I write code for a living, so I need good internet',
  'I’m short on cash until Friday, can I pay the rent then?',
  'I’ll send you a check-in guide after you pay',
  'The bank is two blocks away',
  'My internship pays by direct deposit on the 1st so rent won’t be late',
  'You pay the electric company directly, it’s not part of the rent',
])('raises nothing for: %s', (body) => {
  expect(detectSafetyNotice(body)).toBeUndefined();
});
