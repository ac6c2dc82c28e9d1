export default function AppointmentClinicalCard() {
  return null;
}
