// The patterns match lowercase text from which accents and apostrophes were removed.

function compileTerms(...alternatives: string[]): RegExp {
  return new RegExp(`\\b(?:${alternatives.join('|')})\\b`);
}

const APP_NAME = '(?:(?:the|this) )?(?:app|platform|site|website|semestay|escrow|checkout)';

export const negation = compileTerms('dont|do not|never|wont|will not|cant|cannot|not|no(?! fee)');

export const paymentMethod = compileTerms(
  'v[e3]nm[o0]|z[e3]ll[e3]|cash ?app|pay ?pal|revolut|alipay|wechat pay|apple cash|chime|remitly',
  'western union|money ?gram|(?:via|through|use|with|by|on) wise|transferwise',
  'wire(?! (?:shel|rack|hanger|basket))|wiring (?:instructions|details|the)',
  'e-?transfer|interac|ach|bank (?:transfer|deposit|details|info)|(?:in)?to my bank',
  'iban|swift code|sort code|(?:routing|account) (?:number|no)',
  'gift ?cards?|(?:itunes|steam|google play|prepaid|amazon) cards?',
  'bitcoin|btc|crypto(?:currency)?|usdt|usdc|ethereum|eth|wallet address',
  'money order|(?:cashiers|certified|personal) che(?:ck|que)',
  '(?:mail|write|send) (?:me |you )?a che(?:ck|que)(?![- ]?(?:in|out|list))',
  '(?:in|bring|pay|take|accept|prefer|with|me) (?:the )?cash|cash (?:only|up ?front|deposit)',
);

export const outsideApp = compileTerms(
  `(?:outside(?: of)?|off(?: of)?|skip|bypass|avoid|without|instead of|around)[ -]${APP_NAME}`,
  `(?:not|dont|no need to|rather than|instead of) (?:\\w+ ){0,2}(?:through|via|in|on|use) ${APP_NAME}`,
  '(?:pay|send|transfer|settle)(?: (?:me|us|it|up|the|rent|deposit|money))* (?:direct(?:ly)?|privately)',
  '(?:pay|payment|deposit|fee)(?: \\S+){0,4} (?:this|my) (?:link|site|website)|payment link',
  'whats ?app|telegram',
  '(?:straight|directly) (?:in)?to my (?:\\w+ )?account',
);

export const payment = compileTerms(
  'pay(?:ment|ments|ing)?|paid|money|funds|transfer|dollars|usd',
  '(?<=\\$)\\d+',
);

export const housingPayment = compileTerms(
  'rent|deposit|first months?|last months?|fees?|hold (?:the|it)|reserve|secure (?:the|it)',
);

export const methodOffer = compileTerms(
  'send|mail|take|accept|prefer|use|have|do|only|works?|ok|okay|fine|easier|faster|instead',
  'me|my|heres|buy|via|through|\\d{6,}',
);

export const sharedExpense = compileTerms(
  'pizza|dinner|lunch|coffee|drinks|groceries|takeout|uber|lyft|tickets?|toilet paper|supplies',
  'split|splitting|pay you back',
);

export const scamWarning = compileTerms('scam(?:mer)?s?|red flag|report (?:it|them)|beware');

export const anyCode = compileTerms('(?:pass)?codes?|otp|2fa|pin|digits?|password');

export const signInCode = compileTerms(
  'otp|2fa',
  '(?:verification|verify|sign[ -]?in|log[ -]?in|security|confirmation|authentication|auth' +
    '|one[ -]time|two[ -]factor|reset|sms|semestay|google voice) (?:code|passcode|pin|password)',
  '(?:6|six)[ -]digits?',
  'your (?:account |email )?password',
);

export const codeDelivery = compileTerms(
  '(?:sent|texted|emailed|send|sending|text|texting)(?: it)?(?: to)? (?:you|u|your|ur)',
  '(?:you|u|youll|youve)(?: \\w+){0,2} (?:get|got|gotten|received?|sent)',
  '(?:your|ur) (?:phone|email|inbox|texts|number)',
);

export const disclosureRequest = compileTerms(
  '(?:send|text|give|tell|read|forward|dm|show)(?: it| that| them)? (?:me|us|back|over|to me|here)',
  '(?:send|text|read) (?:the|that|your|ur|it)',
  'confirm|share|forward|paste|screenshot|reply with|let me know|provide|type it|drop it|pass it',
  'whats|what (?:is|was|are|does|code)|i (?:just |still )?need',
);

export const householdCode = compileTerms(
  'door|gate|garage|building|lobby|keypad|lock ?box|lock|mailbox|locker|alarm|entry|laundry',
  'wi-?fi|router|zip|postal|area code|promo|discount|dress',
);
