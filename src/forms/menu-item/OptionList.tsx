import { useState } from 'react';
import { useFormState, type UseFormReturn } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ListCard } from '@/components/Card';
import { ListRow } from '@/components/ListRow';
import { SectionHeader } from '@/components/SectionHeader';
import { formatNumber } from '@/domain/count';
import type { MenuItemFormValues } from './menu-item.schema';
import { OptionCard } from './OptionCard';

/** An imported item can have hundreds of options, so they are mounted a page at a time. */
const PAGE_SIZE = 10;

const SECTION_TEXTS = {
  variants: { title: 'Sizes', addLabel: 'Add size', hint: 'Such as Small and Large' },
  extras: { title: 'Extras', addLabel: 'Add extra', hint: 'Such as oat milk or bacon' },
};

interface OptionListProps {
  form: UseFormReturn<MenuItemFormValues>;
  name: 'variants' | 'extras';
  fields: readonly { id: string; storedId: string | null }[];
  currency: string;
  onAdd(): void;
  onRemove(index: number): void;
}

export function OptionList({ form, name, fields, currency, onAdd, onRemove }: OptionListProps) {
  const { title, addLabel, hint } = SECTION_TEXTS[name];
  const { errors } = useFormState({ control: form.control, name });
  const [hiddenIds, setHiddenIds] = useState(() =>
    fields.slice(PAGE_SIZE).map((field) => field.storedId),
  );
  const hiddenIdSet = new Set(hiddenIds);
  return (
    <>
      {fields.length > 0 ? <SectionHeader title={title} /> : null}
      {fields.map(({ id, storedId }, index) =>
        hiddenIdSet.has(storedId) && !errors[name]?.[index] ? null : (
          <OptionCard
            key={id}
            form={form}
            name={name}
            index={index}
            currency={currency}
            onRemove={() => onRemove(index)}
          />
        ),
      )}
      {hiddenIds.length > 0 ? (
        <Button
          label={`Show more (${formatNumber(hiddenIds.length)} left)`}
          variant="surface"
          size="medium"
          onPress={() => setHiddenIds(hiddenIds.slice(PAGE_SIZE))}
        />
      ) : null}
      <ListCard>
        <ListRow
          icon="add"
          title={addLabel}
          subtitle={fields.length === 0 ? hint : undefined}
          trailing={null}
          onPress={onAdd}
        />
      </ListCard>
    </>
  );
}
