import type { Notice } from '@daybrief/contract';
import { z } from 'zod';

/** Where a tap leads. A reminder set days ahead knows only the delivery's time, not its episode. */
export const destinationSchema = z.discriminatedUnion('to', [
  z.object({ to: z.literal('episode'), episodeId: z.uuid() }),
  z.object({ to: z.literal('delivery'), atMs: z.number() }),
  z.object({ to: z.enum(['home', 'library', 'codes']) }),
]);
export type Destination = z.infer<typeof destinationSchema>;

/** The button on a notification that leads to an episode. */
export const PLAY_ACTION = { id: 'play', title: 'Play' };

export const leadsToEpisode = (destination: Destination) =>
  destination.to === 'episode' || destination.to === 'delivery';

export interface Message {
  /** A message replaces an earlier one with the same id. */
  id: string;
  title: string;
  body: string;
  destination: Destination;
}

export type Reminder = Message & { atMs: number };
export type Permission = 'granted' | 'denied' | 'undetermined';

/** The system's local notifications: expo-notifications on a phone, the Notification API in a browser. */
export interface Tray {
  permission(): Promise<Permission>;
  ask(): Promise<void>;
  show(message: Message): Promise<void>;
  /** Replaces every reminder that has not fired yet. */
  schedule(reminders: Reminder[]): Promise<void>;
  clear(): Promise<void>;
  /** Also reports the tap that launched the app. Gives a function that stops it. */
  onTap(handler: (destination: Destination, plays: boolean) => void): () => void;
}

export interface Push {
  /** Stores this device's token on the server. */
  register(): Promise<void>;
  /** Gives a function that stops it. */
  onReceive(handler: (notice: Notice) => void): () => void;
  /** Sets a notification for each coming delivery, in place of those set before. */
  schedule(reminders: Reminder[]): Promise<void>;
}
