export default function FlaggedShiftsNotice() {
  return null;
}
