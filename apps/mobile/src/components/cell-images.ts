import type { CellCode } from '@cytally/domain';
import type { ImageSourcePropType } from 'react-native';

/** Bitmaps that `npm run assets` renders from the SVG sources in `artwork/cells`. */
export const CELL_IMAGES: Record<CellCode, ImageSourcePropType> = {
  band: require('../../assets/cells/band.png'),
  basophil: require('../../assets/cells/basophil.png'),
  basophilic_normoblast: require('../../assets/cells/basophilic_normoblast.png'),
  blast: require('../../assets/cells/blast.png'),
  eosinophil: require('../../assets/cells/eosinophil.png'),
  lymphocyte: require('../../assets/cells/lymphocyte.png'),
  megakaryocyte: require('../../assets/cells/megakaryocyte.png'),
  metamyelocyte: require('../../assets/cells/metamyelocyte.png'),
  monocyte: require('../../assets/cells/monocyte.png'),
  myelocyte: require('../../assets/cells/myelocyte.png'),
  nrbc: require('../../assets/cells/nrbc.png'),
  orthochromatic_normoblast: require('../../assets/cells/orthochromatic_normoblast.png'),
  plasma_cell: require('../../assets/cells/plasma_cell.png'),
  polychromatic_normoblast: require('../../assets/cells/polychromatic_normoblast.png'),
  proerythroblast: require('../../assets/cells/proerythroblast.png'),
  promyelocyte: require('../../assets/cells/promyelocyte.png'),
  reactive_lymphocyte: require('../../assets/cells/reactive_lymphocyte.png'),
  segmented_neutrophil: require('../../assets/cells/segmented_neutrophil.png'),
};
