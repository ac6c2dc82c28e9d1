import { formatDateTime } from '@bluebell/functions/domain/time/timeText';
import AppText from '../../../components/AppText';
import ListCard from '../../../components/ListCard';
import ListRow from '../../../components/ListRow';
import Sheet from '../../../components/overlay/Sheet';
import useDisclosure from '../../../hooks/useDisclosure';
import useSalon from '../../../hooks/useSalon';
import { formatConsentSignature } from '../../../utils/clinicalText';
import SignatureImage from './SignatureImage';

export default function ConsentCard({ consent }) {
  const { business } = useSalon();
  const sheet = useDisclosure();
  const title = `Consent to ${consent.serviceName}`;

  return (
    <>
      <ListCard>
        <ListRow
          icon="shield-checkmark"
          hue="green"
          title={title}
          caption={formatDateTime(consent.at, business.timezone)}
          onPress={sheet.open}
        />
      </ListCard>
      {sheet.isOpen && (
        <Sheet title={title} subtitle="The text as it was signed" onClose={sheet.close}>
          <AppText selectable>{consent.text}</AppText>
          <SignatureImage label={`Signature of ${consent.signerName}`} path={consent.signaturePath} />
          <AppText variant="caption" color="secondary">
            {formatConsentSignature(consent, business.timezone)}
          </AppText>
        </Sheet>
      )}
    </>
  );
}
