export default function useOpenRequestCount() {
  return 0;
}
