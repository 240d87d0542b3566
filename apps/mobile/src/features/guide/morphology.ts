import type { CellCode } from '@cytally/domain';

/** The appearance of a cell on a Wright-Giemsa stain. */
export interface Morphology {
  /** The usual range in µm. Textbooks differ. */
  diameter: readonly [min: number, max: number];
  nucleus: string;
  cytoplasm: string;
  /** What separates the cell from the ones that it is confused with. */
  distinction: string;
}

const LATE_NORMOBLAST = {
  diameter: [8, 12],
  nucleus: 'Small, dark and solid',
  cytoplasm: 'Salmon pink, close to a red cell’s',
} as const;

export const MORPHOLOGY: Record<CellCode, Morphology> = {
  blast: {
    diameter: [15, 20],
    nucleus: 'Large and round, with fine chromatin and nucleoli',
    cytoplasm: 'A narrow blue rim',
    distinction: 'Granules are absent or few. Many coarse ones suggest a promyelocyte.',
  },
  promyelocyte: {
    diameter: [15, 25],
    nucleus: 'Oval and off-center, still with nucleoli',
    cytoplasm: 'Blue, with a pale Golgi zone',
    distinction:
      'It has the coarse red-purple granules that a blast lacks, and the nucleoli that a myelocyte has lost.',
  },
  myelocyte: {
    diameter: [12, 18],
    nucleus: 'Round or flattened on one side, without nucleoli',
    cytoplasm: 'Changing from blue to pink',
    distinction: 'The nucleoli are gone, and the nucleus is not yet indented.',
  },
  metamyelocyte: {
    diameter: [10, 18],
    nucleus: 'Shaped like a kidney',
    cytoplasm: 'Pink, with fine granules',
    distinction:
      'The nucleus is indented, but by less than half of its width. Any deeper and it is a band.',
  },
  band: {
    diameter: [10, 16],
    nucleus: 'A C or U shape of even width',
    cytoplasm: 'Pale pink',
    distinction:
      'The indentation passes the halfway point, but the nucleus never narrows to a filament.',
  },
  segmented_neutrophil: {
    diameter: [10, 16],
    nucleus: 'Two to five lobes',
    cytoplasm: 'Pale pink',
    distinction: 'Thin filaments join the lobes. A band has none.',
  },
  lymphocyte: {
    diameter: [7, 15],
    nucleus: 'Round, with dense chromatin',
    cytoplasm: 'A narrow sky-blue rim',
    distinction: 'It is smaller than a blast, and its nucleus is darker.',
  },
  reactive_lymphocyte: {
    diameter: [15, 30],
    nucleus: 'Oval or irregular',
    cytoplasm: 'Plentiful, and darker at the edge',
    distinction: 'Its cytoplasm molds around the red cells next to it.',
  },
  plasma_cell: {
    diameter: [12, 15],
    nucleus: 'Round and clumped, at one end of the cell',
    cytoplasm: 'Deep blue',
    distinction: 'A pale zone lies beside the off-center nucleus.',
  },
  monocyte: {
    diameter: [15, 25],
    nucleus: 'Folded, with lacy chromatin',
    cytoplasm: 'Gray-blue',
    distinction: 'Look for vacuoles. A band or a metamyelocyte is pink, not gray.',
  },
  eosinophil: {
    diameter: [12, 17],
    nucleus: 'Usually two lobes',
    cytoplasm: 'Packed with large orange-red granules',
    distinction: 'The orange granules leave the nucleus in clear view.',
  },
  basophil: {
    diameter: [10, 15],
    nucleus: 'Mostly out of sight',
    cytoplasm: 'Coarse purple-black granules',
    distinction: 'The dark granules lie over the nucleus and hide it.',
  },
  nrbc: {
    ...LATE_NORMOBLAST,
    distinction:
      'The nucleus shows no structure, and the cytoplasm is pink where a lymphocyte’s is blue.',
  },
  proerythroblast: {
    diameter: [14, 24],
    nucleus: 'Almost perfectly round, with nucleoli',
    cytoplasm: 'Dark royal blue',
    distinction:
      'It is darker and rounder than a blast, and the only erythroid stage with nucleoli.',
  },
  basophilic_normoblast: {
    diameter: [12, 17],
    nucleus: 'Round, with coarser chromatin',
    cytoplasm: 'Deep blue',
    distinction: 'The nucleoli are gone, and the cytoplasm shows no pink yet.',
  },
  polychromatic_normoblast: {
    diameter: [10, 15],
    nucleus: 'Round, in checkered clumps',
    cytoplasm: 'Gray-blue to lilac',
    distinction:
      'Hemoglobin starts to turn the blue to gray, while the nucleus still has a pattern.',
  },
  orthochromatic_normoblast: {
    ...LATE_NORMOBLAST,
    distinction: 'The nucleus has shrunk to a dot without any pattern.',
  },
  megakaryocyte: {
    diameter: [40, 100],
    nucleus: 'Many lobes, joined together',
    cytoplasm: 'Plentiful and granular',
    distinction: 'It is far larger than any other cell here, so it is drawn at a smaller scale.',
  },
};
