export default function TrialBanner() {
  return null;
}
