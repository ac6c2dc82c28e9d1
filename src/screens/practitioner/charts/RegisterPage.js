import { reverse } from 'remeda';
import ListCard from '../../../components/ListCard';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import VisitRow from '../profiles/VisitRow';
import { NOTE_STATUS_BADGES } from './noteStatusBadges';
import OlderPage from './OlderPage';

const UNSIGNED_BADGE = { label: 'Not signed', hue: 'orange' };

/** Renders the `page` of the treatment register that `input` returned, and then itself for the next page. */
export default function RegisterPage({ input, page }) {
  const { openScreen } = useAppNavigation();
  const directory = useCustomerDirectory();

  function openRow({ id, appointmentId, customerId, content }) {
    // Only the chart can show the signed notes of a deleted customer.
    if (!directory.getEntry(customerId)) openScreen('Chart', { customerId });
    else if (appointmentId && !content) openScreen('VisitNote', { customerId, appointmentId });
    else openScreen('VisitNote', { customerId, id });
  }

  function renderRow(row) {
    return (
      <VisitRow
        key={row.id}
        customerId={row.customerId}
        at={row.at}
        services={row.services}
        badge={row.content ? NOTE_STATUS_BADGES.signed : UNSIGNED_BADGE}
        onPress={() => openRow(row)}
      />
    );
  }

  return (
    <>
      {page.rows.length > 0 && <ListCard>{reverse(page.rows).map(renderRow)}</ListCard>}
      <OlderPage command="getTreatmentRegister" input={{ ...input, cursor: page.nextCursor }}>
        {(olderPage) => <RegisterPage input={input} page={olderPage} />}
      </OlderPage>
    </>
  );
}
