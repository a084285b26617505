export function MembershipNotices(): null {
  return null;
}
