export { audioPath } from './audio.ts';
export { eraseListener, releaseFeed } from './erase.ts';
export { lockListener } from './listener.ts';
export { checkAudio } from './lost-audio.ts';
export { generateNow, retryEpisode } from './on-demand.ts';
export { nextDeliveryAt, reschedule } from './scheduler.ts';
