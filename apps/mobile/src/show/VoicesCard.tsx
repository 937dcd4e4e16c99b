import { VOICES, type VoiceId } from '@daybrief/contract';
import { useState } from 'react';
import { Card, Divider, FieldError, Icon, InitialsArtwork, MediaRow, Touchable } from '../components';
import type { ShowCardProps } from './data';
import { problemsOf, withGuestToggled, withHost } from './draft';
import { type Seat, VoiceSheet } from './VoiceSheet';

export function VoicesCard({ show, onChange }: ShowCardProps) {
  const problems = problemsOf(show);
  const host: Seat = { title: 'Host', chosen: [show.hostVoice], onPick: (voice) => onChange(withHost(show, voice)) };
  const cohost: Seat = {
    title: 'Second host',
    chosen: show.cohostVoice ? [show.cohostVoice] : [],
    taken: show.hostVoice,
    problem: problems.cohostVoice,
    onPick: (cohostVoice) => onChange({ ...show, cohostVoice }),
  };
  const guests: Seat = {
    title: 'Guest pool',
    chosen: show.guestPool,
    taken: show.hostVoice,
    several: true,
    problem: problems.guestPool,
    onPick: (voice) => onChange(withGuestToggled(show, voice)),
  };
  const other = { solo: null, duo: cohost, guest: guests }[show.format];
  return (
    <Card label="Voices">
      <SeatRow seat={host} />
      {other && <Divider />}
      {other && <SeatRow seat={other} />}
    </Card>
  );
}

const nameAll = (voices: VoiceId[]) => voices.map((voice) => VOICES[voice].name).join(', ') || 'Nobody yet';

function SeatRow({ seat }: { seat: Seat }) {
  const [open, setOpen] = useState(false);
  const names = nameAll(seat.chosen);
  return (
    <>
      <Touchable namedByText label={`${seat.title}: ${names}`} onPress={() => setOpen(true)}>
        <MediaRow inset leading={<InitialsArtwork name={names} size={48} />} title={names} detail={seat.title}>
          <Icon name="chevron-right" />
        </MediaRow>
      </Touchable>
      <FieldError message={seat.problem} />
      {open && <VoiceSheet seat={seat} onClose={() => setOpen(false)} />}
    </>
  );
}
