/** Terrain that a later attempt may have. Answered with 503; the app shows `message` to its user. */
export class TerrainUnavailableError extends Error {
  override readonly name = 'TerrainUnavailableError';
}
