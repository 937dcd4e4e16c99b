import type * as Twin from './microphone';

// The speech library always answers "granted" on the web, so the browser is asked instead.
export const isMicrophoneDenied: typeof Twin.isMicrophoneDenied = async () => {
  const permission = await navigator.permissions?.query({ name: 'microphone' }).catch(() => undefined);
  return permission?.state === 'denied';
};

/** The browser asks by itself as recognition starts, and reports a refusal as an error. */
export const askForMicrophone: typeof Twin.askForMicrophone = async () => true;

export const releaseMicrophone: typeof Twin.releaseMicrophone = () => {};
