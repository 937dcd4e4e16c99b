import { refreshAccount, useFreshAccount } from '../account/refresh';
import { Screen, Scroll } from '../components';
import { refreshEpisodes } from '../episodes/actions';
import { FeedbackCard } from '../feedback/FeedbackCard';
import { sharedItems } from '../share/queue';
import { SetAsideCard } from '../share/SetAsideCard';
import { showSettings } from '../show/data';
import { HomeBanners } from './HomeBanners';
import { LatestEpisodeCard } from './LatestEpisodeCard';
import { NextDeliveryCard } from './NextDeliveryCard';
import { SharedItemsCard } from './SharedItemsCard';

const refreshAll = () =>
  Promise.all([refreshAccount(), refreshEpisodes(), showSettings.refresh(), sharedItems.refresh()]);

export function HomeScreen() {
  useFreshAccount();
  return (
    <Screen title="Daybrief" banners={<HomeBanners />}>
      <Scroll onRefresh={refreshAll}>
        <NextDeliveryCard />
        <LatestEpisodeCard />
        <SharedItemsCard />
        <SetAsideCard />
        <FeedbackCard />
      </Scroll>
    </Screen>
  );
}
