export default function OwnMonthCard() {
  return null;
}
