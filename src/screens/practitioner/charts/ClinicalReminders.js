export default function ClinicalReminders() {
  return null;
}
