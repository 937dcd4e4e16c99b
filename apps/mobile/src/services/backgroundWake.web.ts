import type * as Phone from './backgroundWake.ts';

// A browser does not wake a closed page.
export const defineBackgroundWake: typeof Phone.defineBackgroundWake = () => {};
export const requestWakeIn: typeof Phone.requestWakeIn = async () => {};
