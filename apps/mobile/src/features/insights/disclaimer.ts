/** Shown above every insight, on screen and in exports. It never comes from the model. */
export const INSIGHT_DISCLAIMER =
  'AI output is decision support only and can be wrong. It does not replace microscopy, clinical correlation or professional judgment.';
