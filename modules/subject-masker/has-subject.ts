const SURE = 0.9;
const POSSIBLE = 0.1;
/** Shares of the photo. */
const SMALLEST_SUBJECT = 0.002;
const LARGEST_SUBJECT = 0.95;
/** In an empty scene the model guesses widely and is sure of little. */
const LEAST_SURE_OF_POSSIBLE = 0.3;

/** Takes the probabilities as they are: stretching them would invent a subject in an empty sky. */
export function hasSubject(probabilities: Float32Array): boolean {
  let [sure, possible] = [0, 0];
  for (const probability of probabilities) {
    if (probability > SURE) sure++;
    if (probability > POSSIBLE) possible++;
  }
  const share = sure / probabilities.length;
  return (
    share >= SMALLEST_SUBJECT &&
    share <= LARGEST_SUBJECT &&
    sure / possible >= LEAST_SURE_OF_POSSIBLE
  );
}
