/**
 * The basophil counts that tell the fake model how to behave. The model receives nothing but
 * counts, so a trigger affects one request and no other user of the same backend.
 */
export const FAKE_MODEL_BASOPHIL_COUNTS = {
  error: 41,
  refusal: 42,
  malformedAnswer: 43,
  /** Answers after 20 s. */
  slowAnswer: 44,
  /** Never answers. */
  timeout: 45,
} as const;
