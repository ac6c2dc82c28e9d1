import Button from '../../components/Button';
import ListCard from '../../components/ListCard';
import QueryView from '../../components/QueryView';
import useDisclosure from '../../hooks/useDisclosure';
import BusinessRow from './BusinessRow';
import DeletedBusinessRow from './DeletedBusinessRow';
import NewBusinessSheet from './NewBusinessSheet';
import ReceivedInvitationCard from './ReceivedInvitationCard';

/** `query` is the result of useBusinessList. */
export default function BusinessChooser({ query }) {
  const newBusinessSheet = useDisclosure();

  const renderLists = ({ businesses, invitations, deletedBusinesses }) => (
    <>
      {invitations.map((summary) => (
        <ReceivedInvitationCard key={summary.businessId} summary={summary} onDeclined={query.retry} />
      ))}
      {businesses.length > 0 && (
        <ListCard title="Your businesses">
          {businesses.map((summary) => (
            <BusinessRow key={summary.businessId} summary={summary} />
          ))}
        </ListCard>
      )}
      {deletedBusinesses.length > 0 && (
        <ListCard title="Deleted">
          {deletedBusinesses.map((summary) => (
            <DeletedBusinessRow key={summary.businessId} summary={summary} />
          ))}
        </ListCard>
      )}
      <Button label="Create a new business" icon="add" variant="secondary" onPress={newBusinessSheet.open} />
    </>
  );

  return (
    <>
      <QueryView query={query}>{renderLists}</QueryView>
      {newBusinessSheet.isOpen && <NewBusinessSheet onClose={newBusinessSheet.close} />}
    </>
  );
}
