import { monthSchema } from '@bluebell/functions/domain/fieldSchemas';
import { getMonth } from '@bluebell/functions/domain/time/days';
import { useNavigation, useRoute } from '@react-navigation/native';
import useSalon from '../../../hooks/useSalon';

/** Like useState, for a month that is kept in the URL. It defaults to the current month. */
export default function useMonthParam() {
  const { today } = useSalon();
  const navigation = useNavigation();
  const { params } = useRoute();
  return [monthSchema.safeParse(params?.month).data ?? getMonth(today), (month) => navigation.setParams({ month })];
}
