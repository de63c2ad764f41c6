import { useEffect, useEffectEvent } from 'react';
import type { ReactNode } from 'react';

import { useToast } from '../../../contexts/toast';
import { isSettled, OrderQuestion } from '../OrderQuestion';
import type { OrderQuestionProps } from '../OrderQuestion';
import { useOrderMover } from '../useOrderMover';
import { useOtherPhone } from '../useOtherPhone';

/** The quote or the confirmation that a card's button opens over the list. */
export function CardQuestion(props: Omit<OrderQuestionProps, 'mover'>): ReactNode {
  const { order, question, onClose } = props;
  const toast = useToast();
  const mover = useOrderMover(order);
  const { news } = useOtherPhone(order, question);
  const isOver = isSettled(question, order) && !mover.isMoving;

  const finish = useEffectEvent(() => {
    if (news) toast(news, 'info');
    onClose();
  });
  useEffect(() => {
    if (isOver) finish();
  }, [isOver]);

  return <OrderQuestion {...props} mover={mover} />;
}
