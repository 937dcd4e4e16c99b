import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { MAX_MAIL_BYTES, readMail } from '../../src/read/index.ts';
import { FIRST, mailOf, message, PROSE, SECOND } from './support.ts';

const HTML = `<p>${FIRST}</p><p>${SECOND}</p>`;
const FROM = 'Quay News <desk@quay.example>';
const FORWARDER = 'Pat <pat@example.org>';
const NEWSLETTER = {
  isVerification: false,
  code: null,
  confirmLink: null,
  isTransactional: false,
  sender: 'desk@quay.example',
  senderName: 'Quay News',
  subject: 'Dredging',
  text: PROSE,
};

test('a newsletter loses its masthead, sponsor and footer', async () => {
  const rows = [
    '<span style="display:none">Mud, glorious mud&zwnj;&nbsp;&zwnj;</span><a href="https://quay.example/1">View in browser</a>',
    'Presented by Ropeco',
    `<p>${FIRST}</p>`,
    '<h3>SPONSORED BY ROPECO</h3><h2>Rope that lasts</h2><p>Ours never frays.</p><p>Try a coil.</p><hr>',
    `<p>${SECOND}</p>`,
    'You are receiving this because you signed up.<br>Quay News Ltd<br>1 Pier Road, Whitby YO21 3PU',
  ];
  assert.partialDeepStrictEqual(
    await mailOf('Dredging', `<table>${rows.map((row) => `<tr><td>${row}</td></tr>`).join('')}</table>`),
    NEWSLETTER,
  );
});

test('a plain newsletter loses its link addresses and footer', async () => {
  const body = `${FIRST.replace('Monday', 'Monday <https://quay.example/a>')}\n\n[image: Boats]\n\n${SECOND}\n\n-- \nUnsubscribe: https://quay.example/u`;
  assert.partialDeepStrictEqual(await mailOf('Dredging', body), NEWSLETTER);
});

describe('a forward is credited to its original sender', () => {
  const gmail = (from: string, subject: string) =>
    `---------- Forwarded message ---------\nFrom: ${from}\nDate: Mon, May 4, 2026 at 7:30 AM\nSubject: ${subject}\nTo: <pat@example.org>\n\n`;
  const escaped = 'Quay News &lt;<a href="mailto:desk@quay.example">desk@quay.example</a>&gt;';
  const layouts: Record<string, [subject: string, body: string]> = {
    'Gmail, under a note': ['Fwd: Dredging', `One for the show.\n\nPat\n\n${gmail(FROM, 'Dredging')}${PROSE}`],
    'with a new subject': ['Look at this', `See below.\n\n${gmail(FROM, 'Dredging')}${PROSE}`],
    twice: [
      'Fwd: Fwd: Dredging',
      `${gmail('Kim <kim@example.org>', 'Fwd: Dredging')}${gmail(FROM, 'Dredging')}${PROSE}`,
    ],
    'Apple Mail': [
      'Fwd: Dredging',
      `Sent from my iPhone\n\nBegin forwarded message:\n\n${`From: ${FROM}\nSubject: Dredging\n\n${PROSE}`.replace(/^/gm, '> ')}`,
    ],
    'Outlook in French': [
      'TR: Dredging',
      `De : "Quay News" [mailto:desk@quay.example]\nEnvoyé : lundi 4 mai 2026\nÀ : Pat\nObjet : Dredging\n\n${PROSE}`,
    ],
    'Outlook in HTML': [
      'FW: Dredging',
      `<hr><div><b>From:</b> ${escaped}<br><b>Sent:</b> Monday<br><b>Subject:</b> Dredging</div>${HTML}`,
    ],
    'Thunderbird’s table': [
      'Fwd: Dredging',
      `<p>-------- Forwarded Message --------</p><table><tr><th>Subject:</th><td>Dredging</td></tr><tr><th>From:</th><td>${escaped}</td></tr></table>${HTML}`,
    ],
    'a wrapped header': [
      'Fwd: Dredging',
      `From: Quay News\n<desk@quay.example>\nSubject: Dredging\nTo: Pat <pat@example.org>, Kim\nLee <kim@example.org>\n\n${PROSE}`,
    ],
    'a quotation': ['Fwd: Dredging', `On Monday, May 4, 2026, 7:30 AM, ${FROM} wrote:\n\n${PROSE}`],
  };
  for (const [name, [subject, body]] of Object.entries(layouts)) {
    test(name, async () => assert.partialDeepStrictEqual(await mailOf(subject, body, FORWARDER), NEWSLETTER));
  }

  test('as an attachment', async () => {
    const parts = `--b\n\nFor tomorrow.\n--b\nContent-Type: message/rfc822\n\n${message('Dredging', HTML)}\n--b--\n`;
    const raw = `From: ${FORWARDER}\nSubject: Fwd: Dredging\nContent-Type: multipart/mixed; boundary=b\n\n${parts}`;
    assert.partialDeepStrictEqual(await readMail(Buffer.from(raw)), NEWSLETTER);
  });

  test('and so is each of several attachments', async () => {
    const attached = (subject: string) => `--b\nContent-Type: message/rfc822\n\n${message(subject, HTML)}\n`;
    const raw = `From: ${FORWARDER}\nContent-Type: multipart/mixed; boundary=b\n\n${attached('Dredging')}${attached('Tides')}--b--\n`;
    const others = [{ ...NEWSLETTER, subject: 'Tides' }];
    assert.partialDeepStrictEqual(await readMail(Buffer.from(raw)), { ...NEWSLETTER, others });
  });

  test('but a letter quoted in a newsletter is no forward', async () => {
    const mail = await mailOf(
      'Dredging',
      `${FIRST}\n\nFrom: The Chair <chair@port.example>\nSubject: Mud\n\n${SECOND}`,
    );
    assert.equal(mail.sender, 'desk@quay.example');
    assert.ok(mail.text.startsWith(FIRST));
  });
});

describe('what a company’s mail gateway adds is taken off', () => {
  const cases: [subject: string, banner: string][] = [
    ['EXT: Dredging', 'External email: use caution when opening links and attachments.'],
    ['[EXTERNAL] Dredging', 'CAUTION: This email originated from outside of the organization. Do not click links.'],
    [
      '**External** Fwd: [EXT] Dredging',
      '[EXTERNAL SENDER]\n\nDo not click links or open attachments unless you verify the sender.',
    ],
    [
      'Dredging [External Email]',
      'This Message Is From an External Sender\nThis message came from outside your organization.',
    ],
    ['Dredging', 'Caution! Sender is outside of your organisation.'],
    ['External - Dredging', "You don't often get email from desk@quay.example. Learn why this is important"],
    [
      'Dredging',
      'WARNING: The sender of this email could not be validated and it was sent from\noutside the council, so take care with what it asks.',
    ],
  ];
  for (const [subject, banner] of cases) {
    test(banner.slice(0, 50), async () => {
      assert.partialDeepStrictEqual(await mailOf(subject, `${banner}\n\n${PROSE}`), NEWSLETTER);
      assert.partialDeepStrictEqual(await mailOf(subject, `${PROSE}\n\n${banner}`), NEWSLETTER);
    });
  }

  test('but news about outside mail stays', async () => {
    const subject = 'External audit finds a leak';
    for (const lead of [
      'The email came from outside the harbour office, police said on Monday.',
      'Outside, the queue for the first ferry reached the fish market.',
      'Police warn skippers: do not click links or open attachments in a message about mooring fees.',
    ]) {
      assert.partialDeepStrictEqual(await mailOf(subject, `${lead}\n\n${PROSE}`), {
        subject,
        text: `${lead}\n\n${PROSE}`,
      });
    }
  });
});

test('nothing is lost behind a huge inline picture or style sheet', async () => {
  const padding = `${'A'.repeat(76)}\n`.repeat(40_000);
  for (const huge of [`<img src="data:image/png;base64,${padding}">`, `<style>${padding}</style>`]) {
    assert.partialDeepStrictEqual(await mailOf('Dredging', `<p>${FIRST}</p>${huge}<p>${SECOND}</p>`), NEWSLETTER);
  }
});

test('the listener can read all of a message with its web links, and is told what was not kept', async () => {
  const html =
    '<h1>Tides</h1><p>See <a href="https://quay.example/t">the table</a> or <a href="javascript:go()">this</a>.</p><a href="https://quay.example/u">Unsubscribe</a>';
  const parts = `--b\nContent-Type: text/html\n\n${html}\n--b\nContent-Type: application/pdf; name=may.pdf\n\n%PDF\n--b--\n`;
  const { paragraphs } = await readMail(
    Buffer.from(`From: ${FROM}\nContent-Type: multipart/mixed; boundary=b\n\n${parts}`),
  );
  assert.deepEqual(paragraphs, [
    { isHeading: true, spans: [{ text: 'Tides' }] },
    {
      isHeading: false,
      spans: [{ text: 'See ' }, { text: 'the table', href: 'https://quay.example/t' }, { text: ' or this.' }],
    },
    { isHeading: false, spans: [{ text: 'Unsubscribe', href: 'https://quay.example/u' }] },
    { isHeading: false, spans: [{ text: '[Attachments are not kept: may.pdf]' }] },
  ]);
  const long = await mailOf('Dredging', `${PROSE}\n\n`.repeat(3000));
  assert.match(long.paragraphs.at(-1)?.spans[0]?.text ?? '', /too long to keep/);
});

describe('a message saved another way reads the same', () => {
  const text = 'The café on the quay reopens.';
  const saved = (charset: string, transfer: string, body: string) =>
    `From: ${FROM}\nSubject: =?iso-8859-1?Q?Caf=E9?=\nContent-Type: text/plain; charset=${charset}\nContent-Transfer-Encoding: ${transfer}\n\n${body}\n`;
  const plain = saved('utf-8', '8bit', text);
  const savings = {
    'Windows line ends': Buffer.from(plain.replaceAll('\n', '\r\n')),
    'old Macintosh line ends': Buffer.from(plain.replaceAll('\n', '\r')),
    'a byte-order mark': Buffer.from(`\ufeff${plain}`),
    'a terminal’s colour codes': Buffer.from(saved('utf-8', '8bit', `\x1b[32m${text}\x1b[0m`)),
    'a blank first line': Buffer.from(`\r\n${plain}`),
    'a mailbox’s first line': Buffer.from(`From desk@quay.example Mon May  4 07:30:00 2026\n${plain}`),
    'a file in UTF-16': Buffer.from(`\ufeff${plain}`, 'utf16le'),
    'Latin-1': Buffer.from(saved('iso-8859-1', '8bit', text), 'latin1'),
    'quoted-printable': Buffer.from(saved('windows-1252', 'quoted-printable', 'The caf=E9 on the qu=\nay reopens.')),
    'UTF-16 in base64': Buffer.from(saved('utf-16le', 'base64', Buffer.from(text, 'utf16le').toString('base64'))),
  };
  for (const [name, bytes] of Object.entries(savings)) {
    test(name, async () =>
      assert.partialDeepStrictEqual(await readMail(bytes), { ...NEWSLETTER, subject: 'Café', text }),
    );
  }

  test('but an undeclared encoding is named as the cause', async () => {
    await assert.rejects(readMail(Buffer.from(`${plain}Voilà, déjà.`, 'latin1')), {
      kind: 'invalid',
      message: /encoding/,
    });
  });
});

test('what is no message, or too large, is refused with its cause', async () => {
  await assert.rejects(readMail(Buffer.from(PROSE)), { kind: 'invalid', message: /not an e-mail/ });
  await assert.rejects(readMail(Buffer.alloc(MAX_MAIL_BYTES + 1)), { kind: 'invalid', message: /25 MB/ });
});
