import { resource } from './resource';

export const serverInfo = resource('serverInfo');
