export const PROFESSIONAL_USE_DISCLAIMER =
  'Cytally is for qualified healthcare professionals. It records the cells that you identify and does not examine a specimen or make a diagnosis. Its results and AI insights do not replace microscopy, clinical correlation or professional judgment.';
