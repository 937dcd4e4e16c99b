import { getRandomBytes } from 'expo-crypto';

/**
 * For something that the server must take once, however often it is sent: a version 4 UUID.
 * Browsers withhold `randomUUID` from pages served over plain HTTP, as on a home network.
 */
export function newId(): string {
  const hex = Array.from(getRandomBytes(15), (byte) => byte.toString(16).padStart(2, '0')).join('');
  return hex.replace(/(.{8})(.{4})(.{3})(.{3})(.{12})/, '$1-$2-4$3-8$4-$5');
}
