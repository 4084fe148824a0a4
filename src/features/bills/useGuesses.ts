import { useCallback, useEffect, useRef } from 'react';
import type { UseFormReturn } from 'react-hook-form';
import type { BillFormValues, BillInput } from '../../domain/bill/billForm';
import type { BillKind } from '../../domain/bill/kinds';
import { fallbackCategoryName } from '../../domain/categories';
import type { Category } from '../../domain/records';
import { guessKind } from '../../i18n/kinds';

interface Guesses {
  /** From then on the title no longer sets the category. */
  onCategoryChosen(): void;
  onCommonBill(title: string, kind: BillKind): void;
}

/** Fills in what a title or a chip suggests. A guess never overrides a choice. */
export function useGuesses(
  { subscribe, setValue, getValues, setFocus }: UseFormReturn<BillFormValues, unknown, BillInput>,
  categories: Category[],
  enabled: boolean,
): Guesses {
  const chosen = useRef(!enabled);
  useEffect(
    () =>
      subscribe({
        name: 'title',
        formState: { values: true },
        callback({ values }) {
          const { categoryId } = guessKind(values.title) ?? {};
          const name = categories.find(({ id }) => id === categoryId)?.name ?? fallbackCategoryName(categories);
          // Afterwards, or the form would hand the title's older values to the fields that watch the category.
          if (!chosen.current && name !== getValues('category')) queueMicrotask(() => setValue('category', name));
        },
      }),
    [subscribe, setValue, getValues, categories],
  );

  const onCommonBill = useCallback(
    (title: string, { recurrence = 'none', amountVaries }: BillKind) => {
      setValue('title', title, { shouldDirty: true, shouldValidate: true });
      setValue('recurrence', recurrence);
      setValue('amountVaries', amountVaries ?? false);
      setFocus('amount');
    },
    [setValue, setFocus],
  );
  return { onCommonBill, onCategoryChosen: () => void (chosen.current = true) };
}
