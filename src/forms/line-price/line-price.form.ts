import { yupResolver } from '@hookform/resolvers/yup';
import { useForm } from 'react-hook-form';

import { formatDecimalAmount, parsePriceCents } from '@/domain/money';
import { parseValidated } from '../rules';
import { createLinePriceSchema } from './line-price.schema';

export function useLinePriceForm(
  currency: string,
  initialPriceCents: number,
  onSubmit: (priceCents: number) => void,
) {
  const { control, handleSubmit, formState } = useForm({
    resolver: yupResolver(createLinePriceSchema(currency)),
    defaultValues: { price: formatDecimalAmount(initialPriceCents) },
  });
  return {
    control,
    isDirty: formState.isDirty,
    submitPrice: handleSubmit(({ price }) => onSubmit(parseValidated(parsePriceCents, price))),
  };
}
