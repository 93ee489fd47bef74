export function PendingReviews(_: { venueId: string }) {
  return null;
}
