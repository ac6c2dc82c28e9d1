import AppText from '../../components/AppText';
import Row from '../../components/Row';
import Stack from '../../components/Stack';
import { SPACE } from '../../constants/layout';
import OnBrandIcon from './OnBrandIcon';

export default function Wordmark() {
  return (
    <Row gap={SPACE.md}>
      <OnBrandIcon name="notifications" isFilled />
      <Stack gap={0} fill>
        <AppText variant="title" color="onBrand" role="heading">
          Bluebell
        </AppText>
        <AppText color="onBrand">For spas, salons and clinics</AppText>
      </Stack>
    </Row>
  );
}
