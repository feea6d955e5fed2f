/** The `words` of the fix that scans photos added from the review. The model is their only reader. */
export const ADDED_PHOTOS_WORDS =
  'I added a photo of this meal. Add each food in the photos that is neither listed nor removed, and take the nutrients of a listed food from its label if a photo shows one. Another angle of a listed food is not a new food.';
