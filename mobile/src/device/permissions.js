/**
 * True if only the system's Settings can grant the permission. Android also reports "denied" for a
 * one-time permission that has lapsed, but can ask again.
 */
export function isPermissionBlocked({ status, canAskAgain }) {
  return status === 'denied' && !canAskAgain;
}
