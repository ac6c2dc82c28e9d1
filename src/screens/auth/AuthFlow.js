export default function AuthFlow() {
  return null;
}
