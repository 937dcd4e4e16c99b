import { sql } from 'drizzle-orm';
import { fromDrizzle, type JobFetchOptions, type JobInsert, PgBoss, type QueueOptions } from 'pg-boss';
import type { Logger } from 'pino';
import type { Connection, Database } from '../database/database.ts';

/** Each kind of job, and what it carries. */
export interface JobData {
  tick: object;
  /** The episode names its job, so that finished jobs hold nothing of a listener who leaves. */
  run: object;
  /** A job without a step voices. */
  prepare: { timetableId: string; deliveryAt: string; step?: 'write' | 'voice' };
  first: { sourceId: string };
  forget: { scopes: string[] };
  revoke: { clientId: string; refreshToken: string };
  tidy: object;
  sweep: object;
}
export type JobName = keyof JobData;
export type NewJob<Name extends JobName> = JobInsert<JobData[Name]> & { data: JobData[Name] };

/** `signal` is aborted when the job is taken from this worker, or the process is stopping. */
type Handler<Name extends JobName> = (job: { id: string; data: JobData[Name]; signal: AbortSignal }) => Promise<void>;

const HOUR_SEC = 3600;
const YEAR_SEC = 365 * 24 * HOUR_SEC;
const STOP_GRACE_MS = 10_000;

/** Never given up by the queue, however long the server is down: the handler decides when to stop. */
const insistent: QueueOptions = {
  retryLimit: 10_000,
  retryDelay: 1,
  retryBackoff: true,
  retryDelayMax: 60,
  retentionSeconds: 10 * YEAR_SEC,
};

/** A second one is not queued while one waits, and the next makes up for one that fails. */
const periodic = { policy: 'short', retryLimit: 0 };

const QUEUES: Record<JobName, QueueOptions & { policy?: string }> = {
  tick: periodic,
  run: { ...insistent, expireInSeconds: 6 * HOUR_SEC },
  prepare: { ...periodic, expireInSeconds: 12 * HOUR_SEC },
  first: { ...periodic, expireInSeconds: HOUR_SEC },
  forget: insistent,
  // Hourly in the end, for about a week.
  revoke: { retryLimit: 170, retryDelay: 1, retryBackoff: true, retryDelayMax: HOUR_SEC, retentionSeconds: YEAR_SEC },
  tidy: periodic,
  sweep: { ...periodic, expireInSeconds: 12 * HOUR_SEC },
};

/** Jobs that live in the database, and so commit or roll back with the rows they are about. */
export class Queue {
  readonly #boss: PgBoss;
  readonly #log: Logger;
  readonly #stopping = new AbortController();

  private constructor(boss: PgBoss, log: Logger) {
    this.#boss = boss;
    this.#log = log;
  }

  static async open(connection: Connection, log: Logger): Promise<Queue> {
    const boss = new PgBoss({
      ...connection.queueOptions,
      useListenNotify: true,
      superviseIntervalSeconds: 3,
      monitorIntervalSeconds: 3,
      maintenanceIntervalSeconds: HOUR_SEC,
      cronMonitorIntervalSeconds: 5,
      openTelemetry: { enabled: false },
    });
    boss.on('error', (err) => log.error({ err }, 'queue'));
    await boss.start();
    for (const [name, options] of Object.entries(QUEUES)) {
      await boss.createQueue(name, { notify: true, heartbeatSeconds: 15, deleteAfterSeconds: HOUR_SEC, ...options });
    }
    return new Queue(boss, log);
  }

  async add<Name extends JobName>(db: Database, name: Name, jobs: NewJob<Name>[]): Promise<void> {
    if (jobs.length > 0) await this.#boss.insert(name, jobs, { db: fromDrizzle(db, sql) });
  }

  async remove(db: Database, name: JobName, ids: string[]): Promise<void> {
    if (ids.length > 0) await this.#boss.deleteJob(name, ids, { db: fromDrizzle(db, sql) });
  }

  /** Queues the job whenever `cron` matches in UTC, and once for all the times missed while nothing ran. */
  async repeat(name: JobName, cron: string): Promise<void> {
    await this.#boss.schedule(name, cron, {}, { missed: 'once' });
  }

  /** Starts one worker, which takes one job at a time, highest priority first. */
  async work<Name extends JobName>(name: Name, handler: Handler<Name>, only: JobFetchOptions = {}): Promise<void> {
    const options = { ...only, pollingIntervalSeconds: 2, notifyPollingIntervalSeconds: 2, heartbeatRefreshSeconds: 3 };
    const workerId: string = await this.#boss.work<JobData[Name]>(name, options, async (jobs) => {
      try {
        for (const { id, data, signal } of jobs) {
          await handler({ id, data, signal: AbortSignal.any([signal, this.#stopping.signal]) });
        }
      } catch (err) {
        if (!(err instanceof TryLater)) this.#log.error({ err, job: name }, 'job failed');
        // The queue stores what is thrown, and the cause may quote a listener's data.
        throw new TryLater();
      } finally {
        // Looks for the next job at once. Otherwise a crowd would be served at one job a poll.
        this.#boss.notifyWorker(workerId);
      }
    });
  }

  /** How many processes take runs, as their last heartbeats say. */
  async workerCount(): Promise<number> {
    const instances = await this.#boss.getInstances();
    return instances.filter(({ live, workers }) => live && workers.some(({ queue }) => queue === 'run')).length;
  }

  /** Interrupts the jobs in hand, which go back to the queue. */
  async close(): Promise<void> {
    const stopped = this.#boss.stop({ timeout: STOP_GRACE_MS });
    this.#stopping.abort();
    await stopped;
  }
}

/** Thrown by a handler that has dealt with a fault and wants the job again after a pause. */
export class TryLater extends Error {}
