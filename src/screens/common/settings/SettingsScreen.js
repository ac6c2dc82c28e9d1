import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useNow from '../../../hooks/useNow';
import useSalon from '../../../hooks/useSalon';
import AccountCard from './AccountCard';
import { DATA_LINKS, listBookingLinks, listBusinessLinks } from './settingsLinks';

export default function SettingsScreen() {
  const { business, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const now = useNow();

  if (!hasPermission('manageBusiness')) {
    return (
      <Screen title="Settings" subtitle={business.name} isNarrow>
        <AccountCard />
      </Screen>
    );
  }

  const renderLink = ({ route, ...rowProps }) => (
    <ListRow key={route} {...rowProps} onPress={() => openScreen(route)} />
  );

  return (
    <Screen title="Settings" subtitle={business.name}>
      <Grid>
        <Stack>
          <ListCard title="Business">{listBusinessLinks(business, now).map(renderLink)}</ListCard>
          <ListCard title="Bookings">{listBookingLinks(business).map(renderLink)}</ListCard>
        </Stack>
        <Stack>
          <ListCard title="Your data">{DATA_LINKS.map(renderLink)}</ListCard>
          <AccountCard />
        </Stack>
      </Grid>
    </Screen>
  );
}
