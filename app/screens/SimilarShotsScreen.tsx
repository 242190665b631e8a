export default function SimilarShotsScreen() {
  return null;
}
