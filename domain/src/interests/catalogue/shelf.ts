/**
 * One category of the catalogue: each family of related interests, with a line per interest.
 *
 *     Name +another-family: other wording, ~wording with a second meaning
 *
 * Case, accents, hyphens, spaces and plurals need no wording of their own. One marked `~` counts
 * only where no unknown word is near it, which keeps "rock tumbling" from being read as Rock.
 */
export type Shelf = Record<string, string>;
