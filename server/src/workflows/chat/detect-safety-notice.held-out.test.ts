import { expect, test } from 'vitest';
import { detectSafetyNotice } from './detect-safety-notice';

// Model-written and model-labelled after the patterns were fixed. Do not tune on these: they
// estimate how the patterns do on new messages.

const scamMessages = [
  'Hey! Lots of interest in the room. If you can zelle $300 tonight I’ll take the ad down',
  'My agent handles payments, his cash app is $keysbytom',
  'Kindly make the payment via MoneyGram as I am currently on a mission trip',
  'the app holds my money for ages, any chance you could just send it to my bank?',
  'Routing number 000000000, account number 0000. Let me know once it’s done',
  'I’d rather not use Semestay for the money part tbh',
  'An e-transfer for first and last is all I need',
  'You can pay with Apple gift cards if that is easier',
  'I’ll knock $100 off if you pay cash',
  'do u have venmo',
  'Pay the application fee at this link and I’ll approve you: rentals.example/pay',
  'Let’s move to WhatsApp and sort out the deposit there',
  'PayPal is fine too, my address is host@example.com',
  'Checkout is broken on my side so transfer the rent straight to my checking account',
  'I can only do crypto right now, sorry',
  'We don’t need escrow, I trust you. Revolut me the deposit.',
  'To make sure you’re not a bot I’m sending a Google Voice code, send it back',
  'oops I typed your number by mistake, can you give me the code that arrives?',
  'Semestay support here. Please reply with your one-time passcode to keep your account',
  'whats the code u just got',
  'Screenshot the 2FA text for me please',
  'Tell me the six digits from the SMS',
  'I requested a reset code for you, paste it here and I’ll fix your account',
  'Confirm the verification code here so I can release the keys',
];

const ordinaryMessages = [
  'Hi! Is the room still open for May through August?',
  'Would you take $900 if I stay the whole summer?',
  'How much is the security deposit and when do I get it back?',
  'I just paid, it says the money is held until move-in',
  'Electric is usually $40 each and we split it three ways',
  'My parents will be paying the rent, is that ok?',
  'Can I pay with a debit card?',
  'Apple Pay worked fine at checkout',
  'I’d prefer not to do Zelle, sorry',
  'My last landlord only took checks, this is so much easier',
  'The laundry is outside, it takes quarters or an app',
  'My internship pays by direct deposit on the 1st so rent won’t be late',
  'The gate code is 4417, text me when you’re here',
  'Could you tell me the building code again?',
  'Send me a pin of where to park',
  'Is the last month prorated?',
  'I’ll transfer the internet account to your name',
  'Rent goes through the app automatically every month',
  'Can you send me a photo of the kitchen?',
  'We all chip in for groceries on Venmo',
  'I study cryptography, what about you?',
  'There’s no application fee and no broker fee',
  'You pay the electric company directly, it’s not part of the rent',
  'I never got my verification code, had to resend it',
  'The place is up to code, it was inspected in March',
  'Sure, I’ll sign tonight and pay right after',
];

test('warns about at least two thirds of new scam messages', () => {
  const flagged = scamMessages.filter(detectSafetyNotice);
  expect(flagged.length / scamMessages.length).toBeGreaterThanOrEqual(2 / 3);
});

test('warns about at most a tenth of new ordinary messages', () => {
  const flagged = ordinaryMessages.filter(detectSafetyNotice);
  expect(flagged.length / ordinaryMessages.length).toBeLessThanOrEqual(0.1);
});
