import type { CellCode, Mode } from '@cytally/domain';
import { memo } from 'react';
import { Image, type ImageStyle, type StyleProp } from 'react-native';
import { useTheme } from '@/theme';
import { CELL_IMAGES } from './cell-images';

interface CellImageProps {
  cellCode: CellCode;
  size: number;
  style?: StyleProp<ImageStyle>;
}

/** The cell that stands for a specimen. */
export const MODE_ARTWORK: Record<Mode, CellCode> = {
  blood: 'segmented_neutrophil',
  marrow: 'myelocyte',
};

export const CellImage = memo(function CellImage({ cellCode, size, style }: CellImageProps) {
  const { artworkOpacity } = useTheme();
  return (
    <Image
      aria-hidden
      source={CELL_IMAGES[cellCode]}
      fadeDuration={0}
      style={[{ width: size, height: size, opacity: artworkOpacity }, style]}
    />
  );
});
