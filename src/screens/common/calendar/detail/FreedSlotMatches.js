import useWaitlistMatches from '../../../../hooks/useWaitlistMatches';
import WaitlistMatches from '../../../manager/waitlist/WaitlistMatches';

export default function FreedSlotMatches({ appointment }) {
  const matches = useWaitlistMatches(appointment.day, appointment);
  return <WaitlistMatches title="Waiting for this time" matches={matches} />;
}
