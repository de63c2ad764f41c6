import type { Delivery } from '@warraq/domain/delivery';
import type { OutsideOrder } from '@warraq/domain/delivery-request';
import { router } from 'expo-router';
import { useState } from 'react';

import { useServices } from '../../contexts/services';
import { useDiscardGuard } from '../../hooks/ui/useDiscardGuard';
import type { DiscardGuard } from '../../hooks/ui/useDiscardGuard';
import { withdrawQuote } from '../../services/api/deliveries';

type Step =
  | { name: 'form' }
  | { name: 'earlierBooking'; order: OutsideOrder; deliveryId: string }
  | { name: 'quote'; order: OutsideOrder };

interface OutsideOrderSteps {
  step: Step;
  /** A Confirm got no answer, and has not been settled since. */
  mayHaveBooked: boolean;
  leavingDialog: DiscardGuard['dialog'];
  /** Settles an unanswered Confirm first, so that only what is on screen can be booked. */
  submit: (order: OutsideOrder) => Promise<void>;
  showQuote: (order: OutsideOrder) => void;
  showForm: (unansweredQuoteId?: string | null) => void;
  showBooked: (delivery: Delivery) => void;
}

function cameToNothing({ status, bookingProblem }: Delivery): boolean {
  return status === 'cancelled' || bookingProblem === 'refused';
}

/** From the outside order's form, through its quote, to its delivery. */
export function useOutsideOrderSteps(hasChanges: boolean): OutsideOrderSteps {
  const { http, deliveries } = useServices();
  const [step, setStep] = useState<Step>({ name: 'form' });
  const [unanswered, setUnanswered] = useState<{ quoteId: string; order: OutsideOrder } | null>(
    null,
  );
  const guard = useDiscardGuard(hasChanges || unanswered !== null);

  function showQuote(order: OutsideOrder): void {
    setUnanswered(null);
    setStep({ name: 'quote', order });
  }

  function showForm(unansweredQuoteId: string | null = null): void {
    if (unansweredQuoteId && step.name === 'quote') {
      setUnanswered({ quoteId: unansweredQuoteId, order: step.order });
    }
    setStep({ name: 'form' });
  }

  function showBooked({ id }: Delivery): void {
    showForm();
    guard.leave(() => router.replace(`/delivery/${id}`));
  }

  async function submit(order: OutsideOrder): Promise<void> {
    const booked = unanswered && (await withdrawQuote(http, unanswered.quoteId));
    if (booked) deliveries.keep([booked]);

    if (!booked || cameToNothing(booked)) showQuote(order);
    else if (JSON.stringify(order) === JSON.stringify(unanswered.order)) showBooked(booked);
    else setStep({ name: 'earlierBooking', order, deliveryId: booked.id });
  }

  return {
    step,
    mayHaveBooked: unanswered !== null,
    leavingDialog: guard.dialog,
    submit,
    showQuote,
    showForm,
    showBooked,
  };
}
