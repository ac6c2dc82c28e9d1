import { addClinicalService, addClinicalVisit, CONSENT_TEXT, signConsent } from '../../support/clinicalBuilders.js';
import { createTestSalon } from '../../support/testSalon.js';

let salon;
let visit;
beforeEach(async () => {
  salon = await createTestSalon();
  visit = await addClinicalVisit(salon);
});

const editConsentText = () => addClinicalService(salon, { id: visit.serviceIds[0], consentText: 'New wording.' });

test('marks the consent on the appointment', async () => {
  await signConsent(salon, visit, {}, { as: 'manager' });

  expect(await salon.getRecord('appointments', visit.id)).toMatchObject({ consentedServiceIds: visit.serviceIds });
});

test('keeps the text as signed after the service is edited', async () => {
  const { id } = await signConsent(salon, visit);

  await editConsentText();

  expect(await salon.getRecord('consents', id)).toMatchObject({ text: CONSENT_TEXT });
});

test('refuses a text that changed while the customer was reading', async () => {
  await editConsentText();

  await expect(signConsent(salon, visit)).rejects.toMatchObject({ reason: 'consent_text_changed' });
});

test('refuses a second signature', async () => {
  await signConsent(salon, visit);

  await expect(signConsent(salon, visit)).rejects.toMatchObject({ reason: 'consent_already_signed' });
});

test('refuses a service that is not part of the visit', async () => {
  const { id: serviceId } = await addClinicalService(salon, { name: 'Peel' });

  await expect(signConsent(salon, visit, { serviceId })).rejects.toMatchObject({ reason: 'consent_not_required' });
});

test('refuses an empty signature', async () => {
  await expect(signConsent(salon, visit, { signaturePath: '' })).rejects.toMatchObject({
    details: { issues: [{ field: 'signaturePath', message: 'Sign in the box' }] },
  });
});

test("refuses a practitioner on a colleague's visit", async () => {
  await expect(signConsent(salon, visit, {}, { as: 'practitioner' })).rejects.toMatchObject({
    reason: 'permission_denied',
  });
});
