export default function ClockedInTile() {
  return null;
}
