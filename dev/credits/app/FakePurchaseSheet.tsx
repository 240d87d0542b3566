import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Coins from 'lucide-react-native/icons/coins';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button, Icon, ListGroup, ListRow, Row, Sheet, Text } from '@/components';

const PAYMENT_METHODS = [
  { method: 'approving', title: 'Test card', subtitle: 'Always approves' },
  { method: 'slow', title: 'Slow test card', subtitle: 'Stays pending for a minute' },
  { method: 'declining', title: 'Expired test card', subtitle: 'Always declines' },
] as const;

export type PaymentMethod = (typeof PAYMENT_METHODS)[number]['method'];

interface FakePurchaseSheetProps {
  productName: string;
  price: string;
  /** Null cancels the purchase. */
  onClose: (method: PaymentMethod | null) => void;
}

export function FakePurchaseSheet({ productName, price, onClose }: FakePurchaseSheetProps) {
  const [selectedMethod, setSelectedMethod] = useState<PaymentMethod>('approving');
  return (
    <Sheet
      isVisible
      title="Test store"
      onDismiss={() => onClose(null)}
      actions={
        <>
          <Button label={`Pay ${price}`} onPress={() => onClose(selectedMethod)} />
          <Button label="Cancel" variant="outline" onPress={() => onClose(null)} />
        </>
      }
    >
      <Row gap="md">
        <Icon glyph={Coins} size={24} />
        <View style={styles.product}>
          <Text isStrong>{productName}</Text>
          <Text variant="caption" color="neutral">
            Cytally · You will not be charged
          </Text>
        </View>
        <Text isStrong>{price}</Text>
      </Row>
      <ListGroup>
        {PAYMENT_METHODS.map(({ method, ...texts }) => (
          <ListRow
            key={method}
            {...texts}
            role="radio"
            aria-checked={method === selectedMethod}
            icon={method === selectedMethod ? CircleCheck : Circle}
            color={method === selectedMethod ? 'accent' : 'primary'}
            hasChevron={false}
            onPress={() => setSelectedMethod(method)}
          />
        ))}
      </ListGroup>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  product: { flex: 1 },
});
