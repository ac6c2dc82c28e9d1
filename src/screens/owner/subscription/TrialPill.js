export default function TrialPill() {
  return null;
}
