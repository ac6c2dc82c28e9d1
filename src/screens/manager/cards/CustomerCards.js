export default function CustomerCards() {
  return null;
}
