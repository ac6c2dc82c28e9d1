import useIsWide from '../../hooks/useIsWide';
import AppText from '../AppText';

const MAX_LARGE_TITLE_LENGTH = 30;

/** On a phone a long name takes smaller type, so that more of it fits beside the header's buttons. */
export default function ScreenTitle({ title, color }) {
  const isLong = !useIsWide() && title?.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText variant={isLong ? 'section' : 'title'} color={color} role="heading" numberOfLines={isLong ? 3 : 2}>
      {title}
    </AppText>
  );
}
