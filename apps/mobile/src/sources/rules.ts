import {
  type Catalog,
  type CatalogSource,
  type Pack,
  PLAN_LIMITS,
  type Plan,
  type Source,
  TOPIC_NAMES,
  type Topic,
} from '@daybrief/contract';
import Fuse from 'fuse.js';

export const isLocked = ({ tier }: CatalogSource, plan: Plan) => tier === 'full' && !PLAN_LIMITS[plan].fullCatalog;

/** Matches titles and topic names, forgiving a slip of the thumb. */
export function searchCatalog(entries: CatalogSource[], query: string, topic: Topic | null): CatalogSource[] {
  const inTopic = entries.filter((entry) => topic === null || entry.topic === topic);
  if (!query.trim()) return inTopic;
  const keys = ['title', { name: 'topic', getFn: (entry: CatalogSource) => TOPIC_NAMES[entry.topic] }];
  return new Fuse(inTopic, { keys, threshold: 0.25, ignoreLocation: true })
    .search(query.trim())
    .map(({ item }) => item);
}

/** A pack's sources that the plan allows, and those of them that the listener has. */
export function packContents(pack: Pack, catalog: Catalog, mine: Source[], plan: Plan) {
  const offered = catalog.sources.filter((entry) => entry.packIds.includes(pack.id) && !isLocked(entry, plan));
  const held = mine.filter(({ catalogId }) => offered.some(({ id }) => id === catalogId));
  return { offered, held, added: offered.length > 0 && held.length === offered.length };
}
