import { formatPhone } from '@bluebell/functions/domain/phone';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { getDay } from '@bluebell/functions/domain/time/zonedTime';
import Screen from '../../../components/frame/Screen';
import Grid from '../../../components/Grid';
import IconButton from '../../../components/IconButton';
import Notice from '../../../components/Notice';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useSalon from '../../../hooks/useSalon';
import CallButton from './CallButton';
import CustomerHistory from './CustomerHistory';
import CustomerSummary from './CustomerSummary';

export default function CustomerDetail({ customer }) {
  const { business, hasPermission } = useSalon();
  const { openScreen } = useAppNavigation();
  const firstYear = formatDay(getDay(customer.createdAt, business.timezone), 'yyyy');
  const canEdit = hasPermission('manageCustomers') && !customer.deletedAt;

  return (
    <Screen
      title={customer.name}
      subtitle={joinCaption(
        formatPhone(customer.phone, business.country),
        `${customer.phone ? 'since' : 'Customer since'} ${firstYear}`,
      )}
      actions={
        <>
          {customer.phone ? <CallButton phone={customer.phone} /> : null}
          {canEdit && (
            <IconButton
              icon="create"
              label="Edit customer"
              isWrite
              onPress={() => openScreen('CustomerForm', { id: customer.id })}
            />
          )}
        </>
      }
    >
      {customer.alert ? <Notice message={customer.alert} /> : null}
      <Grid>
        <Stack>
          {customer.deletedAt ? (
            <Notice hue="grey" icon="trash" message="This customer’s personal details were erased." />
          ) : (
            <CustomerSummary customer={customer} />
          )}
        </Stack>
        <CustomerHistory customer={customer} />
      </Grid>
    </Screen>
  );
}
