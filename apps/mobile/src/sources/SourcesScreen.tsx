import { router, useLocalSearchParams } from 'expo-router';
import { Screen, TopTabs } from '../components';
import { NewslettersTab } from '../newsletters/NewslettersTab';
import { CatalogTab } from './CatalogTab';
import { MineTab } from './MineTab';

const TABS = { mine: 'Mine', catalog: 'Catalog', newsletters: 'Newsletters' };

export function SourcesScreen() {
  const asked = useLocalSearchParams<{ tab?: string }>().tab;
  const tab = asked === 'catalog' || asked === 'newsletters' ? asked : 'mine';
  const show = (next: keyof typeof TABS) => router.setParams({ tab: next });
  return (
    <Screen title="Sources">
      <TopTabs tabs={TABS} value={tab} onChange={show} />
      {tab === 'mine' && <MineTab onBrowse={() => show('catalog')} />}
      {tab === 'catalog' && <CatalogTab />}
      {tab === 'newsletters' && <NewslettersTab />}
    </Screen>
  );
}
