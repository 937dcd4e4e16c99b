import type { SubjectChoice } from '@daybrief/contract';
import { Button, Divider, IconButton, Row, Text, toast } from '../components';
import { choose, confirmationOf, KINDS } from './choices';
import { useOffers } from './offers';

/** Nothing changes until one is tapped. */
export function OfferButtons() {
  const offers = useOffers((state) => state.offers);
  if (offers.length === 0) return null;

  async function take(offer: SubjectChoice) {
    await choose(offer);
    useOffers.setState((state) => ({ offers: state.offers.filter((other) => other !== offer) }));
    toast(confirmationOf(offer));
  }

  return (
    <>
      <Row gap="xs">
        <Text aria-live="polite" weight={600} grow>
          Sent. Tap to change your show too:
        </Text>
        <IconButton icon="close" size={20} label="No thanks" onPress={() => useOffers.setState({ offers: [] })} />
      </Row>
      {offers.map((offer) => (
        <Button
          key={offer.subject}
          kind="secondary"
          icon={KINDS[offer.kind].icon}
          label={`${KINDS[offer.kind].verb} ${offer.subject}`}
          onPress={() => take(offer)}
        />
      ))}
      <Divider />
    </>
  );
}
