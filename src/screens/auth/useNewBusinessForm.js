import { TRIAL_DAYS } from '@bluebell/functions/domain/business/newBusiness';
import { createBusinessSchema } from '@bluebell/functions/domain/business/schemas';
import { useState } from 'react';
import useForm from '../../hooks/useForm';
import useSalon from '../../hooks/useSalon';
import { createBusiness } from '../../services/account';
import { createCommandKey } from '../../services/callables';
import { getDeviceRegion } from '../../services/regions';
import useConfirmLeave from './useConfirmLeave';

export const TRIAL_OFFER_TEXT = `Free for ${TRIAL_DAYS} days, with no card needed.`;

export default function useNewBusinessForm() {
  const { member } = useSalon();
  const confirmLeave = useConfirmLeave();
  const [initialValues] = useState(() => ({
    key: createCommandKey(),
    name: '',
    type: 'spa',
    ownerName: member?.name ?? '',
    ...getDeviceRegion(),
  }));
  return useForm({
    schema: createBusinessSchema,
    initialValues,
    async onSubmit(input) {
      if (await confirmLeave()) await createBusiness(input);
    },
  });
}
