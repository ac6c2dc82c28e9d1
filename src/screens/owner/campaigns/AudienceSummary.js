import { formatCount } from '@bluebell/functions/domain/text';
import { useState } from 'react';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import MoneyCard from '../../../components/MoneyCard';
import QueryView from '../../../components/QueryView';
import Skeleton from '../../../components/Skeleton';
import ExcludedCustomersSheet from './ExcludedCustomersSheet';

function describeExclusion(reason, channel) {
  const addressName = channel === 'sms' ? 'phone number' : 'e-mail address';
  return {
    no_consent: 'Not agreed to offers and news',
    no_address: `No ${addressName}`,
    shared_address: `Same ${addressName} as another recipient`,
    foreign_number: 'Number abroad, which the trial does not cover',
  }[reason];
}

/** How many customers get the message, and who is left out and why. `query` comes from useAudience. */
export default function AudienceSummary({ query, channel }) {
  const [openExclusion, setOpenExclusion] = useState(null);

  function renderAudience({ count, exclusions }) {
    return (
      <>
        <MoneyCard
          tone="brand"
          label="Goes to"
          value={formatCount(count, 'customer')}
          caption={exclusions.length === 0 && (count > 0 ? 'Nobody is left out' : 'Nobody matches this audience')}
        />
        {exclusions.length > 0 && (
          <ListCard>
            {exclusions.map((exclusion) => (
              <ListRow
                key={exclusion.reason}
                icon="person-remove"
                hue="grey"
                title={`${exclusion.count.toLocaleString('en')} left out`}
                caption={describeExclusion(exclusion.reason, channel)}
                onPress={() => setOpenExclusion(exclusion)}
              />
            ))}
          </ListCard>
        )}
      </>
    );
  }

  return (
    <>
      <QueryView query={query} skeleton={<Skeleton blockHeights={[92]} rowCount={1} />}>
        {renderAudience}
      </QueryView>
      {openExclusion && (
        <ExcludedCustomersSheet
          exclusion={openExclusion}
          reasonText={describeExclusion(openExclusion.reason, channel)}
          onClose={() => setOpenExclusion(null)}
        />
      )}
    </>
  );
}
