import type { FastifyInstance } from 'fastify';
import type { Context } from '../context.ts';
import { limitedTo } from '../http/route.ts';
import { type Section, sendPage } from './html.ts';

const TERMS: Section[] = [
  [
    'The service',
    'Daybrief reads the sources you choose and makes a spoken show from them. Its scripts and voices are made by software and can be wrong, so follow the links in the show notes before you rely on a story. It comes without warranty.',
  ],
  [
    'Your sources',
    'Add only feeds, articles and newsletters that you are entitled to read. Their publishers keep their rights. Episodes are for your own listening: do not publish them or your private feed address.',
  ],
  [
    'The paid plan',
    'The plan renews automatically at the end of each period until you cancel it under Account, or the operator stops offering it. This server is connected to no store, so it charges nothing. A cancelled plan runs to the end of its period; then your show is fitted to the free plan and you are told. Your episodes stay.',
  ],
  [
    'Leaving',
    'You can delete your account at any time under Account. The operator may close an account that harms the service.',
  ],
];

const PRIVACY: Section[] = [
  [
    'What is kept',
    'Your Apple account identifier and the e-mail address that Apple passes on, your time zone, show settings, sources, plan, episodes and listening positions, the articles you share, mail sent to your alias, the senders you block, your saved stories and choices about the show, your feedback and a token for each of your devices. Mail stays until you delete it or your list is full. Verification codes and links are erased from it after 24 hours.',
  ],
  [
    'What it is used for',
    'Only to make, deliver and play your show. The operator of this server can read your feedback and has access to its storage. There is no advertising, analytics or sale of data.',
  ],
  [
    'Who else sees it',
    "Scripts and voices are made on this server, and nothing is sent to an AI service. Publishers see this server fetch their feeds and the pages you share. Apple handles sign-in. Dictation uses your device's own speech recognition, which may send the sound to its maker. A podcast app that you give your private feed address can fetch your episodes, and so can anyone else who has it, until you regenerate it.",
  ],
  [
    'Deleting it',
    "Deleting your account ends your alias and private feed, deletes your records and audio, and asks Apple to end its link to Daybrief. If Apple does not answer, its token is kept for up to a week to ask again. Deleting a message leaves the episodes that told it, and the working copy of its story for about a week. Daybrief can no longer show what was deleted, but its bytes stay in the database's files and on the disk until that space is used again, which has no fixed time. Copies in the operator's backups last as long as those backups do.",
  ],
];

export function legalRoutes(app: FastifyInstance, { config }: Context): void {
  const contact: Section = ['Contact', config.operatorContact ?? 'Use the feedback box on the Home tab.'];
  app.get('/terms', limitedTo(120), (_request, reply) => sendPage(reply, 'Terms of use', [...TERMS, contact]));
  app.get('/privacy', limitedTo(120), (_request, reply) => sendPage(reply, 'Privacy', [...PRIVACY, contact]));
}
