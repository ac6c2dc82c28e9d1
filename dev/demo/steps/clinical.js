import { ATTENDED_STATUSES } from '../../../functions/domain/clinical/visitNote.js';
import { addDays } from '../../../functions/domain/time/days.js';

const SIGNATURE_PATH =
  'M90 190L130 70L150 60L140 130L115 200L170 185L205 140L210 190L245 140L260 190L300 90L295 195L330 145L350 190L400 150L430 180L510 130M110 230L470 210';

const PROFILES = {
  doctor: {
    title: 'Dermatologist',
    specialties: 'Laser resurfacing, peels, acne scars',
    qualifications: 'MD, 2011. Board certified in dermatology, 2016.',
  },
  practitioner: {
    title: 'Senior therapist',
    specialties: 'Hot stone, deep tissue',
    qualifications: 'Licensed massage therapist, 2017.',
  },
  beautician: {
    title: 'Beauty therapist',
    specialties: 'Facials, gel nails',
    qualifications: 'Diploma in beauty therapy, 2020.',
  },
  stylist: { title: 'Stylist', specialties: 'Colour, precision cuts', qualifications: 'Master colourist, 2022.' },
};

/** For the first customers, in order. */
const CHARTS = [
  {
    alert: 'Allergy: almond oil',
    allergies: 'Almond oil (hives). Mild reaction to nickel.',
    medicines: 'Levothyroxine 50 µg daily.',
    conditions: 'Hypothyroidism, well controlled. Melasma.',
    contraindications: 'No nut-based oils. No deep peels in summer.',
  },
  { alert: 'Allergy: latex', allergies: 'Latex.', conditions: 'Cold sores, about twice a year.' },
];

const PEEL_NOTE = {
  findings: 'Even brown patches on both cheeks. Skin intact, type III.',
  diagnosis: 'Epidermal melasma.',
  procedure: 'Superficial glycolic peel, neutralised after three minutes.',
  site: 'Full face',
  dose: '35%, one coat',
  product: 'Glycolic acid gel',
  lot: 'GA-2611',
  aftercare: 'SPF 50 every day. No retinoids or sauna for a week.',
};

const LASER_NOTE = {
  findings: 'Shallow rolling scars on both cheeks. No active acne.',
  diagnosis: 'Atrophic acne scars.',
  procedure: 'Fractional laser, two passes, under topical anaesthetic.',
  site: 'Both cheeks',
  dose: '1550 nm, 30 mJ',
  product: 'Lidocaine cream 4%',
  lot: 'LC-0942',
  adverseEvents: 'Mild redness, settled with cooling.',
  aftercare: 'Gentle cleanser and SPF 50. No make-up for two days.',
};

const REVIEW_NOTE = {
  findings: 'Patches are lighter since the peel. No irritation.',
  diagnosis: 'Epidermal melasma, improving.',
  aftercare: 'Azelaic acid cream twice a day, and SPF 50.',
};

function runAsDoctor(salon, commandName, input) {
  return salon.runCommand(commandName, input, { as: 'doctor' });
}

async function listAttendedVisits(salon, day) {
  const visits = await salon.listRecords('appointments', {
    where: [
      ['day', '==', day],
      ['isClinical', '==', true],
    ],
  });
  return visits.filter((visit) => ATTENDED_STATUSES.includes(visit.status));
}

async function takeConsent(salon, { id: appointmentId, customerId, serviceIds: [serviceId], start }) {
  const { name: signerName } = await salon.getRecord('customers', customerId);
  const input = {
    appointmentId,
    serviceId,
    text: salon.services.peel.consentText,
    signerName,
    signaturePath: SIGNATURE_PATH,
  };
  salon.clock.now = start;
  await salon.runCommand('signConsent', input, { as: 'manager' });
}

export async function setUp(salon) {
  for (const [alias, profile] of Object.entries(PROFILES)) {
    await salon.runCommand('savePractitionerProfile', { staffId: salon.staff[alias].id, ...profile });
  }
  for (const [index, chart] of CHARTS.entries()) {
    await runAsDoctor(salon, 'saveChart', { customerId: salon.customers[index].id, ...chart });
  }
}

export async function runPastDay(salon, day) {
  for (const visit of await listAttendedVisits(salon, day)) {
    await takeConsent(salon, visit);
    const template = visit.serviceIds.includes(salon.services.laser.id) ? LASER_NOTE : PEEL_NOTE;
    const content = { ...template, followUpDay: addDays(day, 28) };
    salon.clock.now = visit.end;
    await runAsDoctor(salon, 'signVisitNote', { customerId: visit.customerId, appointmentId: visit.id, content });
  }
}

/** Today's visits get no note, so that the doctor's Dashboard lists them. */
export async function runToday(salon) {
  const customerId = salon.customers[0].id;
  const content = { ...REVIEW_NOTE, followUpDay: addDays(salon.today, 28) };
  salon.setClock(salon.today, 8 * 60 + 30);
  await runAsDoctor(salon, 'getChart', { customerId });
  const { id } = await runAsDoctor(salon, 'signVisitNote', { customerId, id: 'demo-note', content });
  salon.setClock(salon.today, 9 * 60);
  await runAsDoctor(salon, 'amendVisitNote', { id, text: 'Apply the cream once a day, in the evening.' });

  for (const visit of await listAttendedVisits(salon, salon.today)) await takeConsent(salon, visit);
}
