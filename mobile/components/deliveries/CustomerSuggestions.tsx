import type { Recipient } from '@warraq/domain/delivery';
import { compactPhone, formatPhone } from '@warraq/domain/phone';
import { useState } from 'react';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useDebounce } from 'use-debounce';

import { useCustomersWith } from '../../hooks/useDeliveries';
import { placePin } from './outside-order-draft';
import type { OutsideOrderForm } from './outside-order-draft';
import { RecipientRow } from './RecipientRow';

const PAUSE_IN_TYPING_MS = 200;

/** The earlier customers whose phone is being typed. One tap leaves only the cash to fill in. */
export function CustomerSuggestions({ form }: { form: OutsideOrderForm }): ReactNode {
  const { control, setFocus, setValue } = form;
  const typed = useWatch({ control, name: 'customerPhone' });
  const [filledInPhone, setFilledInPhone] = useState(typed);
  const isFilledIn = typed === filledInPhone;
  const [digits] = useDebounce(isFilledIn ? '' : compactPhone(typed), PAUSE_IN_TYPING_MS);
  const customers = useCustomersWith(digits);

  function fillIn(customer: Recipient): void {
    const phone = formatPhone(customer.customerPhone);
    const asIfTyped = { shouldDirty: true, shouldValidate: true };
    setFilledInPhone(phone);
    setValue('customerPhone', phone, asIfTyped);
    setValue('customerName', customer.customerName, asIfTyped);
    setValue('addressText', customer.addressText, asIfTyped);
    setValue('mapLink', '', asIfTyped);
    placePin(form, customer);
    setFocus('cashToCollect');
  }

  if (isFilledIn) return null;
  return customers.map((customer) => (
    <RecipientRow
      key={customer.customerPhone}
      icon="person"
      recipient={customer}
      onPress={() => fillIn(customer)}
      className="min-h-11"
    />
  ));
}
