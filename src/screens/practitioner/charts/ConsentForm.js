import { signConsentSchema } from '@bluebell/functions/domain/clinical/schemas';
import { joinCaption } from '@bluebell/functions/domain/text';
import { formatDay } from '@bluebell/functions/domain/time/timeText';
import { StyleSheet } from 'react-native';
import AppText from '../../../components/AppText';
import Card from '../../../components/Card';
import Field from '../../../components/form/Field';
import FormScreen from '../../../components/form/FormScreen';
import useAppNavigation from '../../../hooks/useAppNavigation';
import useCommandForm from '../../../hooks/useCommandForm';
import SignaturePad from './SignaturePad';

export default function ConsentForm({ appointment, service, customerName }) {
  const { goBack } = useAppNavigation();
  const form = useCommandForm({
    command: 'signConsent',
    schema: signConsentSchema,
    initialValues: {
      appointmentId: appointment.id,
      serviceId: service.id,
      text: service.consentText,
      signerName: customerName,
      signaturePath: '',
    },
    successMessage: 'Consent saved',
    onSaved: goBack,
  });

  return (
    <FormScreen
      title="Consent"
      subtitle={joinCaption(customerName, formatDay(appointment.day, 'd MMM yyyy'))}
      form={form}
      submit={{ label: 'I agree' }}
    >
      <Card title={service.name}>
        <AppText style={styles.consentText}>{form.values.text}</AppText>
      </Card>
      <Card>
        <Field
          name="signerName"
          label="Signed by"
          hint="A parent or guardian enters their own name."
          autoCapitalize="words"
        />
        <Field name="signaturePath" label="Signature" as={SignaturePad} />
      </Card>
    </FormScreen>
  );
}

const styles = StyleSheet.create({
  consentText: { fontSize: 16, lineHeight: 24 },
});
