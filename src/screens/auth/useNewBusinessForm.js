import { TRIAL_DAYS } from '@bluebell/functions/domain/business/newBusiness';
import { createBusinessSchema } from '@bluebell/functions/domain/business/schemas';
import { useState } from 'react';
import useForm from '../../hooks/useForm';
import useSalon from '../../hooks/useSalon';
import { createBusiness } from '../../services/account';
import { createCommandKey } from '../../services/callables';

export const TRIAL_OFFER_TEXT = `Free for ${TRIAL_DAYS} days, with no card needed.`;

/** `regions` is the data of useRegions. */
export default function useNewBusinessForm(regions) {
  const { member } = useSalon();
  const [initialValues] = useState(() => ({
    key: createCommandKey(),
    name: '',
    type: 'spa',
    ownerName: member?.name ?? '',
    ...regions.getDeviceRegion(),
  }));
  return useForm({ schema: createBusinessSchema, initialValues, onSubmit: createBusiness });
}
