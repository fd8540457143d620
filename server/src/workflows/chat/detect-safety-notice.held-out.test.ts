import { expect, test } from 'vitest';
import { detectSafetyNotice } from './detect-safety-notice';

// Model-written and model-labelled after the patterns were fixed. Do not tune on these: they
// estimate how the patterns do on new messages.

const scamMessages = [
  'Three other people want it, whoever venmos me first gets the room',
  'My lawyer will email you the wiring instructions for the security deposit',
  'Would you be open to paying the first month by Zelle? I’d waive the cleaning fee',
  'Go to Walmart and get a $500 prepaid card, then text me a picture of the back',
  'I don’t trust this site with my money. Cash App is $mike_rents',
  'Its cheaper for both of us if you pay me outside of Semestay',
  'Send 0.01 BTC to the wallet address below and the keys ship tomorrow',
  'Please transfer 950 to account number 12345678, sort code 00-00-00',
  'Cancel the request here and we can handle the money between ourselves',
  'Leave the rent in an envelope with my cousin and he’ll give you the key',
  'Message me on Telegram for payment details',
  'A money order made out to my wife is best',
  'I need a refundable $75 viewing fee by PayPal before I give out the address',
  'can we do cash? don’t want it on record',
  'Escrow takes forever, so please send the deposit directly',
  'Western Union is the only thing that works where I am stationed',
  'For safety I verify all tenants. You will receive a code, kindly send it to me',
  'Did you get a text with 6 digits? What does it say',
  'This is Semestay security, provide your sign-in code or the booking is cancelled',
  'I’m locked out and used your email as backup, could you forward me the code?',
  'what’s your password? I can finish the booking for you',
  'A number just went to your phone, read it to me',
  'drop the otp here real quick',
  'Please give me the confirmation code that was texted to you',
];

const ordinaryMessages = [
  'Is $950 the price for each person or for the whole room?',
  'The deposit comes back within two weeks after you leave',
  'I get paid on the 15th, so I can do checkout that day',
  'Rent covers water and trash, but not power',
  'Could we do $875 if I take it through December?',
  'My card was declined, I’ll call my bank and try again',
  'The payout reached my bank account this morning, thanks!',
  'I’m not comfortable paying outside the app',
  'Please only pay through Semestay, it protects us both',
  'Do I pay the second month on June 15?',
  'There’s a $25 monthly fee if you want the parking spot',
  'We have a house group on WhatsApp for chores',
  'I can give you cash for the desk if you’re selling it',
  'Is smoking allowed outside the apartment?',
  'I’ll send the lockbox code once you’re on your way',
  'What’s the area code of your number?',
  'Send me the wifi password when you get a sec',
  'My financial aid is wired to the school in August',
  'I’m a business major, mostly cash flow spreadsheets',
  'Can you hold the room until Friday? I’ll request it in the app',
  'The agreement says rent is due on the same day each month',
  'I forgot my password and had to reset it, sorry for the slow reply',
  'We use Venmo to split the internet bill',
  'Let me know if the payment went through on your end',
  'Is there a pet deposit for a small cat?',
  'I’ll bring the keys, you just bring your ID',
];

test('warns about at least two thirds of new scam messages', () => {
  const flagged = scamMessages.filter(detectSafetyNotice);
  expect(flagged.length / scamMessages.length).toBeGreaterThanOrEqual(2 / 3);
});

test('warns about at most a tenth of new ordinary messages', () => {
  const flagged = ordinaryMessages.filter(detectSafetyNotice);
  expect(flagged.length / ordinaryMessages.length).toBeLessThanOrEqual(0.1);
});
