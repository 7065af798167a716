export type Unsubscribe = () => void;

export function combineUnsubscribes(unsubscribes: readonly Unsubscribe[]): Unsubscribe {
  return () => unsubscribes.forEach(unsubscribe => unsubscribe());
}
