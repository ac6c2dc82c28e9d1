export default function ClockCard() {
  return null;
}
