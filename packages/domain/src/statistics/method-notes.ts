/** The statements of method that the calculation sheet and the reports share. */
export const METHOD_NOTES = {
  percent:
    'Each percentage is count ÷ total × 100, rounded half-up to one decimal. Percentages are not adjusted to add up to 100. Cells that are not on the panel were not assessed.',
  interval:
    'The 95% CI is the exact binomial (Clopper-Pearson) interval. It describes sampling error only, not smear quality or how cells were classified.',
  bloodNrbc: 'NRBC are outside the total. NRBC per 100 WBC = NRBC ÷ total × 100.',
  marrowNrbc:
    'NRBC per 100 cells = erythroid series ÷ total × 100. Megakaryocytes are outside the total.',
  meRatio:
    'M:E = blast through segmented neutrophil ÷ erythroid series. Blasts are counted as myeloid without their lineage being known.',
  icshMeRatio: 'The ICSH 2008 ratio adds eosinophils, basophils and monocytes to the myeloid side.',
  seriesShare: 'A stage’s share of its series = its count ÷ the series subtotal × 100.',
  concentration:
    'Absolute count = WBC × count ÷ total. The ANC adds segmented and band neutrophils.',
  correctedWbc:
    'Corrected WBC = WBC × 100 ÷ (100 + NRBC per 100 WBC), from unrounded values. Absolute counts use it when the analyzer included NRBC.',
} as const;
