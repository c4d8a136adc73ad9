import { getComparisonKey } from '@chalkline/domain/openItems';

/** Returns "Anna Weber · Weber Roofing", without the firm where the name says the same. */
export function formatOwner({ ownerName, firm }) {
  if (!firm) return ownerName;
  const isFirmNamed = getComparisonKey(ownerName).includes(getComparisonKey(firm));
  return isFirmNamed ? ownerName : `${ownerName} · ${firm}`;
}
