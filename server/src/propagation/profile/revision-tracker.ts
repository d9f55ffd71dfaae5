import type { PreparedProfile } from './prepared-profile';

/** Tells the owner of data derived from a profile when that data is stale. */
export class RevisionTracker {
  #profile: PreparedProfile | undefined;
  #revision = 0;

  /** Whether `profile` holds other samples than the profile of the previous call did. */
  detectChange(profile: PreparedProfile): boolean {
    if (profile === this.#profile && profile.revision === this.#revision)
      return false;
    this.#profile = profile;
    this.#revision = profile.revision;
    return true;
  }
}
