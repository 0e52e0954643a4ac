/** A phone runs bytecode that is no quicker the second time, so it has nothing to rehearse. */
export function Rehearsal(): null {
  return null;
}
