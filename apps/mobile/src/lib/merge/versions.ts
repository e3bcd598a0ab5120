/** One value as the base, this device and the server have it. */
export interface Sides<T> {
  base: T;
  local: T;
  remote: T;
}

/** The two versions of one value, of which `preferred` wins a conflict, and their common ancestor if there is one. */
export interface Versions<T> {
  base: T | undefined;
  preferred: T;
  other: T;
}

export function mapSides<T, TResult>({ base, local, remote }: Sides<T>, select: (side: T) => TResult): Sides<TResult> {
  return { base: select(base), local: select(local), remote: select(remote) };
}

export function mapVersions<T extends object, TResult>(
  { base, preferred, other }: Versions<T>,
  select: (version: T) => TResult,
): Versions<TResult> {
  return { base: base && select(base), preferred: select(preferred), other: select(other) };
}
