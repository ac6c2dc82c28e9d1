import { switchBusiness } from '../../../functions/auth/switchBusiness.js';
import { createVerifiedAuth } from '../business.js';

const MEMBERS = {
  manager: { name: 'Rosa Marin', role: 'manager', takesBookings: false, payBasis: 'monthly', baseRate: 240_000 },
  practitioner: { name: 'Mai Pham', payBasis: 'hourly', baseRate: 2200, commissionRates: { product: 5, card: 3 } },
  doctor: { name: 'Dr. Anika Shah', isDoctor: true, payBasis: 'monthly', baseRate: 380_000 },
  beautician: { name: 'Jo Keller', payBasis: 'hourly', baseRate: 2000 },
  stylist: { name: 'Theo Grant', payBasis: 'hourly', baseRate: 2100 },
};

export async function setUp(salon) {
  const { id: ownerId, name: ownerName } = salon.staff.owner;
  await salon.runCommand('saveStaff', { id: ownerId, name: ownerName, takesBookings: false });

  for (const [alias, member] of Object.entries(MEMBERS)) {
    const email = `${alias}@willow.example`;
    const { id } = await salon.runCommand('saveStaff', { ...member, email });
    await switchBusiness(salon.dependencies, { auth: await createVerifiedAuth(email), data: { businessId: salon.id } });
    salon.staff[alias] = await salon.getRecord('staff', id);
  }
}
