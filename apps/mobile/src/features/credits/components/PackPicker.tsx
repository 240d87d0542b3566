import { PACK_SIZES, PRODUCT_IDS, type ProductId } from '@cytally/domain';
import { RadioCard, Row, Skeleton, Text } from '@/components';
import type { StoreProduct } from '@/services/billing';

interface PackPickerProps {
  /** A pack without a product has no price and cannot be selected. */
  products: readonly StoreProduct[];
  isLoading?: boolean;
  selectedId?: ProductId;
  onSelect?: (productId: ProductId) => void;
}

export function PackPicker({ products, isLoading, selectedId, onSelect }: PackPickerProps) {
  return (
    <Row role="radiogroup" aria-label="Credit packs">
      {PRODUCT_IDS.map((productId) => {
        const price = products.find((product) => product.productId === productId)?.localizedPrice;
        return (
          <RadioCard
            key={productId}
            aria-label={`${PACK_SIZES[productId]} credits${price ? `, ${price}` : ''}`}
            isSelected={productId === selectedId}
            disabled={!price}
            onPress={() => onSelect?.(productId)}
          >
            <Text variant="figure" maxFontSizeMultiplier={1.3}>
              {PACK_SIZES[productId]}
            </Text>
            <Text variant="caption" color="neutral" maxFontSizeMultiplier={1.3}>
              credits
            </Text>
            {isLoading && <Skeleton width="70%" height={22} />}
            {price && (
              <Text isStrong isCentered maxFontSizeMultiplier={1.2}>
                {price}
              </Text>
            )}
          </RadioCard>
        );
      })}
    </Row>
  );
}
