export default function SetupChecklist() {
  return null;
}
