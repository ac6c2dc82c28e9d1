import AppText from '../AppText';

const MAX_LARGE_TITLE_LENGTH = 30;

/** A long name takes smaller type, so that more of it fits beside the header's buttons. */
export default function ScreenTitle({ title, color }) {
  const isLong = title?.length > MAX_LARGE_TITLE_LENGTH;
  return (
    <AppText variant={isLong ? 'section' : 'title'} color={color} role="heading" numberOfLines={isLong ? 3 : 2}>
      {title}
    </AppText>
  );
}
