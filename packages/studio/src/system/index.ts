export { openThreadChannel } from './channel.ts';
export { type CallOptions, Child, ChildEndedError, type ChildOptions } from './child.ts';
export { ifMissing, syncPath, writeTogether, writeWhole, writeWholeFolder } from './files.ts';
export { takeLock, waitForLock } from './locks.ts';
