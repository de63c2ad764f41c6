import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useLocale } from '../../i18n/useLocale';
import { Button } from '../ui/Button';
import type { ForwardMove } from './order-standing';
import type { Question } from './OrderQuestion';
import type { OrderMover } from './useOrderMover';

interface OrderActionsProps {
  next: ForwardMove;
  mover: OrderMover;
  disabled: boolean;
  onAsk: (question: Question) => void;
}

export function OrderActions({ next, mover, disabled, onAsk }: OrderActionsProps): ReactNode {
  const { t } = useLocale();
  const forward = { label: t(`orders.moves.${next}`), busy: mover.isMoving, disabled };
  const moveForward = (): void => mover.move({ to: next });

  switch (next) {
    case 'accepted':
      return (
        <View className="flex-row gap-3">
          <Button
            variant="danger"
            label={t('orders.moves.rejected')}
            disabled={disabled || mover.isMoving}
            onPress={() => onAsk('rejected')}
            className="grow"
          />
          <Button {...forward} onPress={moveForward} className="grow-[3]" />
        </View>
      );
    case 'preparing':
    case 'ready':
      return <Button {...forward} onPress={moveForward} />;
    case 'out_for_delivery':
      return (
        <View className="flex-row gap-3">
          <Button
            {...forward}
            variant="secondary"
            onPress={() => onAsk(next)}
            className="flex-1 !px-2"
          />
          <Button
            label={t('orders.requestDriver')}
            disabled={disabled || mover.isMoving}
            onPress={() => onAsk('driver')}
            className="flex-1 !px-2"
          />
        </View>
      );
    case 'delivered':
      return <Button {...forward} onPress={() => onAsk(next)} />;
  }
}
