import type { BlockedSender, Message, MessageDetail } from '@daybrief/contract';
import { call } from '../api/call';
import { resource } from '../api/resource';
import { confirm, toast } from '../components';
import { useSession } from '../session/store';

export const inboundCodes = resource('listInboundCodes');
export const messages = resource('listMessages');
export const blockedSenders = resource('listBlockedSenders');

/** One change may move other messages too, so the lists are asked for again. */
export async function refreshMail(): Promise<void> {
  await Promise.all([messages, inboundCodes, blockedSenders].map((list) => list.refresh({ quiet: true })));
}

export async function setInNextShow({ id }: Message, inNextShow: boolean): Promise<MessageDetail> {
  const changed = await call('updateMessage', { params: { id }, body: { inNextShow } });
  void refreshMail();
  return changed;
}

/** False if the listener thought better of it. */
export async function deleteMessage({ id }: Message): Promise<boolean> {
  const body = 'It cannot be brought back. An episode that told it stays as it is.';
  if (!(await confirm({ title: 'Delete this message?', body, confirmLabel: 'Delete' }))) return false;
  await call('deleteMessage', { params: { id } });
  messages.update((list) => list.filter((message) => message.id !== id));
  return true;
}

export async function deleteSetAside(): Promise<void> {
  const body = 'Every message that is set aside goes for good. Those that wait or were told stay.';
  if (!(await confirm({ title: 'Delete all set-aside mail?', body, confirmLabel: 'Delete' }))) return;
  await call('deleteSetAsideMessages', {});
  messages.update((list) => list.filter(({ status }) => status !== 'set_aside'));
}

export async function blockSender(message: MessageDetail): Promise<MessageDetail> {
  const body = `Mail from ${message.senderAddress ?? message.sender} is set aside from now on, with any that is waiting.`;
  if (!(await confirm({ title: 'Block this sender?', body, confirmLabel: 'Block' }))) return message;
  const changed = await call('blockSender', { params: { id: message.id } });
  void refreshMail();
  return changed;
}

export async function unblockSender({ id, name }: BlockedSender): Promise<void> {
  await call('unblockSender', { params: { id } });
  blockedSenders.update((list) => list.filter((sender) => sender.id !== id));
  toast(`${name} is unblocked`);
}

export async function changeAlias(): Promise<void> {
  const body =
    'The old address stops working at once. Give the new one to each newsletter and forwarding rule that you want to keep.';
  if (!(await confirm({ title: 'Change your alias?', body, confirmLabel: 'Change' }))) return;
  const { emailAlias } = await call('changeAlias', {});
  useSession.setState(({ account }) => ({ account: account && { ...account, emailAlias } }));
  toast('You have a new alias');
}
