import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { FIRST, mailOf, PROSE } from './support.ts';

const LINK = 'https://click.quay.example/r/2';
const FOOTER =
  '<p>© 2027 Quay News, 1 Pier Road, Portland, ME 04101 <a href="https://click.quay.example/r/9">Unsubscribe</a></p>';

describe('a code is found', () => {
  const cases: [subject: string, body: string, code: string][] = [
    ['Hello', 'Your code is 482913, confirm', '482913'],
    ['(#905112347) Forwarding Confirmation', 'Confirmation code: 905112347', '905112347'],
    ['Almost there', 'Enter this code to verify your e-mail:\n\n  204 881\n\nIt lasts 15 minutes.', '204881'],
    ['Your sign-in code', 'Type QX4-7TB where you left off.', 'QX47TB'],
    ['660142 is your Quay News code', 'Do not share it.', '660142'],
    [
      'Verify your 2027 membership',
      `<p>Member number: 55120</p><p>Your one-time passcode</p><h1>0091</h1>${FOOTER}`,
      '0091',
    ],
    [
      'Verify your email',
      `<p>Use the code below.</p><table><tr>${[...'384756'].map((digit) => `<td>${digit}</td>`).join('')}</tr></table>`,
      '384756',
    ],
    [
      'Verify your email',
      '<table><tr><td>Code</td><td>771204</td></tr><tr><td>Expires</td><td>10:45</td></tr></table>',
      '771204',
    ],
    ['Quay News', 'G-550913 is your verification code.', '550913'],
    ['Verification needed', 'If you would like to go on, your code, valid for 10 minutes, is 303404.', '303404'],
    ['Sign-in attempt', 'Someone asked to sign in. Code 556677 expires soon.', '556677'],
    ['Log in', 'Your login code: WKRPTZ', 'WKRPTZ'],
    ['Confirm', 'Your confirmation code is a8f3k2.', 'a8f3k2'],
    ['One more step', 'Please confirm your subscription by entering 58213 on our site.', '58213'],
    ['Your PIN', 'Your PIN is 2026. It confirms your address.', '2026'],
    ['Welcome', 'Use 119 402 to verify your account.', '119402'],
    ['Sign in', 'Looks like you are signing in. Here is the code you asked for: 402917', '402917'],
    ['Verification', 'Your verification code is "830021".', '830021'],
    ['Verify your email', 'Code: 7731\nThis code expires in 1440 minutes.', '7731'],
    ['Confirm your email', 'To confirm, use this code 55AB21 within the hour.', '55AB21'],
    ['One more step', 'Nearly done! To confirm, type 330871 on the page that you came from.', '330871'],
    ['Quay News', 'Verification: 551920', '551920'],
    ['Verify', '8841', '8841'],
    ['Hello', 'We need to verify that this is you. The number to give us is 640 118.', '640118'],
    ['Nearly there', 'Put K7P2QX into the box to confirm your address.', 'K7P2QX'],
    ['Your subscription', `<p>Confirmation number</p><h2>90417</h2>${FOOTER}`, '90417'],
    ['Your number', '330872 — type it on the sign-up page to confirm.', '330872'],
    ['Quay News', 'The six digits needed to confirm the subscription are 330873.', '330873'],
    [
      'Hello',
      'Somebody has asked for Quay News to be sent every Friday morning.\n\nTo confirm, type 330874.',
      '330874',
    ],
    ['Tide Report', 'Reply with 7719 to activate.', '7719'],
  ];
  for (const [subject, body, code] of cases) {
    test(`${code} under “${subject}”`, async () => {
      const mail = await mailOf(subject, body);
      assert.deepEqual([mail.isVerification, mail.code], [true, code]);
    });
  }
});

describe('a confirmation link is found, and the year is no code', () => {
  const cases: [name: string, subject: string, body: string][] = [
    [
      'a button among redirects',
      'Confirm your subscription',
      `<a href="${LINK}0">Quay News</a><p><a href="${LINK}">Confirm</a></p>${FOOTER}`,
    ],
    [
      'the only link, whatever it says',
      'Confirm your subscription',
      `<p>Nearly there.</p><a href="${LINK}">Count me in!</a>${FOOTER}`,
    ],
    [
      'a button that is a picture',
      'Please confirm your email',
      `<p>Nearly there.</p><a href="${LINK}"><img src="b.png" alt="Confirm"></a>${FOOTER}`,
    ],
    ['a button under any words', 'Nearly there', `<p>We need a nod from you first.</p><a href="${LINK}">Confirm</a>`],
    [
      'a button that says yes',
      'Still keen?',
      `<p>Do you want our letters?</p><a href="${LINK}">Yes, please</a>${FOOTER}`,
    ],
    [
      'a request in other words',
      'Hello',
      `Open this to verify that the inbox is yours:\n${LINK}\n\nQuay News, 4410 Pier Road`,
    ],
    ['a bare address', 'Confirm your subscription', `${LINK}\n\n© 2027`],
    ['“here”', 'Welcome aboard', `<p>Click <a href="${LINK}">here</a> to confirm your email address.</p>${FOOTER}`],
    [
      'before a link that cancels',
      'Forwarding Confirmation',
      `To confirm the request:\n\n${LINK}\n\nTo cancel this verification:\n${LINK}1`,
    ],
    [
      'after a link to the site',
      'Hello',
      `You signed up at https://quay.example today.\n\nVerify your address: <${LINK}>.`,
    ],
    ['a name that sounds like a footer link', 'Sign in to Tide Report', `<a href="${LINK}">Sign in to Tide Report</a>`],
    ['a sign-in link', 'Sign in to Quay News', `<p>It works once.</p><a href="${LINK}">Sign in</a>`],
    [
      'below a mention of unsubscribing',
      'Confirm your subscription',
      `<p>Thank you for your interest in our letter about the harbour and its boats.</p><p>You can unsubscribe at any time.</p><a href="${LINK}">Confirm</a>`,
    ],
  ];
  for (const [name, subject, body] of cases) {
    test(name, async () => {
      const { isVerification, code, confirmLink } = await mailOf(subject, body);
      assert.deepEqual({ isVerification, code, confirmLink }, { isVerification: true, code: null, confirmLink: LINK });
    });
  }

  test('an address that says what it does', async () => {
    const link = 'https://quay.example/confirm/7';
    assert.equal((await mailOf('Nearly', `We need your OK first: ${link}`)).confirmLink, link);
  });

  test('but never one that is not a web address', async () => {
    assert.equal(
      (await mailOf('Confirm your subscription', '<a href="javascript:go()">Confirm</a>')).confirmLink,
      null,
    );
  });
});

describe('news stays news', () => {
  const cases: [subject: string, body: string][] = [
    ['Board confirms 2027 budget', 'Members voted to confirm 48200 in new spending.'],
    ['Verify your mooring', 'Owners in ZIP code 04101 should verify their berth.'],
    ['Outage confirmed', 'Engineers confirm that your plotter may show error code 5012 today.'],
    ['Regatta confirmed', 'Use code SAIL27 for a free programme. We can confirm that the race is on.'],
    ['Chandlery news', 'Your code: SAVE20\n\nTake 20% off. Verify your club card at checkout.'],
    ['How to verify your email has not leaked', `<p>Try <a href="${LINK}">this checker</a>.</p>`],
    ['Scam warning', 'Skippers got a text saying your verification code is 553201. Do not reply.'],
    ['New rules', 'The council will confirm changes to building code 1604 on Friday.'],
    ['The year in review', 'We can confirm that the code of conduct held.\n\n2026\n\nIt was a wet one.'],
    ['Harbour letter', `<a href="${LINK}">Sign in</a><p>${FIRST}</p>${FOOTER}`],
    ['Harbour letter', `<p>Officials <a href="${LINK}">confirm the email</a> was sent by the harbour master.</p>`],
    ['Harbour letter', `<p><a href="${LINK}">Confirm your email</a> to comment.</p>${`<p>${FIRST}</p>`.repeat(20)}`],
    ['Why your mortgage payment is about to rise', PROSE],
    [
      'Your mortgage payment is about to rise',
      'If you borrowed in 2022, your fixed rate ends soon. You should ask your bank for an offer now, before your rate doubles.',
    ],
    ['Security alert: hackers exploit a new flaw', 'Attackers are using a flaw in a popular router to read traffic.'],
    ['Your subscription is costing you more than you think', PROSE],
    ['Thanks for subscribing, and this week’s news', PROSE],
    ['Fares', `Your payment was the subject of a long debate at the harbour board. ${PROSE}`],
    ['Moorings', 'If you live in 04101 or 04102, verify your berth with the clerk.'],
    ['Security alert: a new flaw', 'Patch now. Routers are at risk.'],
    ['Judge', 'The Senate will vote to confirm Judge Lee on Friday.\n\nhttps://quay.example/senate-to-confirm-lee'],
    ['Crowds', 'We can confirm that the count was 4500.'],
    ['Regatta', 'Please confirm your seat by the 21st, or call 555-0199. We expect 1200 guests.'],
    ['Your order of battle for the regatta', PROSE],
    ['Welcome to the new harbour', PROSE],
    ['Court order confirmed on appeal', PROSE],
  ];
  for (const [subject, body] of cases) {
    test(`${subject}: ${body.slice(0, 50)}`, async () => {
      const { isVerification, isTransactional } = await mailOf(subject, body);
      assert.deepEqual({ isVerification, isTransactional }, { isVerification: false, isTransactional: false });
    });
  }
});

describe('receipts and account notices are neither news nor codes', () => {
  const cases: [subject: string, body: string, from?: string][] = [
    ['Your receipt from Quay News #2210-4471', 'Thank you. Total $8.00.'],
    ['Your ferry booking', 'Your confirmation code is K4T9ZP.'],
    ['Your order has shipped', 'It arrives on Friday.'],
    [
      'Your Quay Chandlery order',
      'Thanks for shopping with us, Pat. We will write again when your parcel leaves the warehouse.\n\nRope, 20 m\n\nTotal: $48.00',
    ],
    [
      'Security alert',
      'We noticed a new sign-in to your account from a Linux computer. If this was you, you need not do anything more.',
    ],
    [
      'Order confirmation',
      'We have order 771920 for one coil of rope. Please verify that it should go to 1 Pier Road, Portland, ME 04101.',
    ],
    ['Quay News', 'We charged your card ending in 4242.'],
    ['Welcome to Quay News!', 'Thanks for subscribing. Expect us on Mondays.'],
    ['Your subscription will renew soon', 'Nothing to do.'],
    ['Reset your password', `Choose a new one: ${LINK}`],
    ['Automatic reply: tides', 'I am at sea until Monday.'],
    ['Returned mail', 'No such user.', 'MAILER-DAEMON@quay.example'],
  ];
  for (const [subject, body, from] of cases) {
    test(subject, async () => {
      const { isVerification, isTransactional } = await mailOf(subject, body, from);
      assert.deepEqual({ isVerification, isTransactional }, { isVerification: false, isTransactional: true });
    });
  }
});
