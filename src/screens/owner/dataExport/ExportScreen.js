import { buildArchive } from '@bluebell/functions/domain/dataExport/buildArchive';
import { useState } from 'react';
import Button from '../../../components/Button';
import Card from '../../../components/Card';
import CustomerPickerSheet from '../../../components/customers/CustomerPickerSheet';
import Screen from '../../../components/frame/Screen';
import ListRow from '../../../components/ListRow';
import Notice from '../../../components/Notice';
import ProgressBar from '../../../components/ProgressBar';
import useAsyncAction from '../../../hooks/useAsyncAction';
import useCustomerDirectory from '../../../hooks/useCustomerDirectory';
import useDisclosure from '../../../hooks/useDisclosure';
import useIsOffline from '../../../hooks/useIsOffline';
import useSalon from '../../../hooks/useSalon';
import { sendCommand } from '../../../services/callables';
import { shareFile } from '../../../services/fileSharing';

export default function ExportScreen() {
  const { business, today } = useSalon();
  const { getName } = useCustomerDirectory();
  const isOffline = useIsOffline();
  const customerPicker = useDisclosure();
  const [fraction, setFraction] = useState(0);

  const exportArchive = useAsyncAction(async (customerId) => {
    setFraction(0);
    const content = await buildArchive({
      business,
      customerId,
      fetchPage: (input) => sendCommand('exportRecords', input),
      onProgress: setFraction,
    });
    await shareFile({
      fileName: `${customerId ? getName(customerId) : business.name} ${today}.zip`,
      content,
      mimeType: 'application/zip',
    });
  });
  const isDisabled = isOffline || exportArchive.isBusy;

  return (
    <Screen isNarrow title="Export" subtitle="Your data is yours, with or without a subscription">
      {exportArchive.isBusy && (
        <Card title="Preparing the archive">
          <ProgressBar label="Export progress" fraction={fraction} />
        </Card>
      )}
      <Card>
        <ListRow
          icon="archive"
          title="The whole business"
          caption="Every record, as CSV files in one archive. Its customers, services, products and cards import straight into another business."
        />
        <Button label="Export everything" icon="download" disabled={isDisabled} onPress={exportArchive.run} />
      </Card>
      <Card>
        <ListRow
          icon="person"
          hue="purple"
          title="One customer"
          caption="For a customer who asks what you hold about them: details, visits, invoices, cards and chart."
        />
        <Button
          label="Choose a customer"
          icon="search"
          variant="secondary"
          disabled={isDisabled}
          onPress={customerPicker.open}
        />
      </Card>
      <Notice
        icon="shield-checkmark"
        message="An archive holds personal and clinical details. Keep it somewhere safe."
      />
      {customerPicker.isOpen && (
        <CustomerPickerSheet canAdd={false} onSelect={exportArchive.run} onClose={customerPicker.close} />
      )}
    </Screen>
  );
}
