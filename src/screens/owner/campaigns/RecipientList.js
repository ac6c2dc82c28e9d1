import { RECIPIENT_RESULTS } from '@bluebell/functions/domain/campaigns/progress';
import { useState } from 'react';
import ChipGroup from '../../../components/ChipGroup';
import ListRow from '../../../components/ListRow';
import PagedListCard from '../../../components/PagedListCard';
import Stack from '../../../components/Stack';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import usePagedQuery from '../../../hooks/usePagedQuery';
import { buildRecipientsQuery } from '../../../services/queries/campaigns';
import { toOptions } from '../../../utils/options';

const RESULT_DISPLAY = {
  pending: { label: 'Waiting', hue: 'blue' },
  delivered: { label: 'Delivered', hue: 'green' },
  failed: { label: 'Failed', hue: 'red', caption: 'The provider refused it. Check their details.' },
  unconfirmed: { label: 'Unsure', hue: 'orange', caption: 'It may have arrived, so it is not sent again.' },
  skipped: { label: 'Skipped', hue: 'grey', caption: 'They opted out, or their details changed.' },
};

export default function RecipientList({ campaign }) {
  const { openScreen } = useAppNavigation();
  const { getName } = useCustomerDirectory();
  const [selectedResult, setSelectedResult] = useState(null);
  const recipientsQuery = usePagedQuery(buildRecipientsQuery({ campaignId: campaign.id, status: selectedResult }));
  const results = RECIPIENT_RESULTS.filter((result) => campaign[result] > 0);

  function renderRecipient({ customerId, status }) {
    return (
      <ListRow
        avatarName={getName(customerId)}
        title={getName(customerId)}
        caption={RESULT_DISPLAY[status].caption}
        badge={RESULT_DISPLAY[status]}
        onPress={() => openScreen('Customer', { id: customerId })}
      />
    );
  }

  return (
    <Stack>
      {results.length > 1 && (
        <ChipGroup
          label="Result"
          options={[{ value: null, label: 'All' }, ...toOptions(RESULT_DISPLAY, results)]}
          value={selectedResult}
          onChange={setSelectedResult}
        />
      )}
      <PagedListCard
        title="Recipients"
        query={recipientsQuery}
        renderRow={renderRecipient}
        empty={{
          icon: 'people',
          hue: 'pink',
          title: 'No recipients yet',
          message: 'They appear here as their messages go out.',
        }}
      />
    </Stack>
  );
}
