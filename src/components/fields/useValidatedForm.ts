import { zodResolver } from '@hookform/resolvers/zod';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import type { z } from 'zod/v3';
import { problemOfIssue } from '../../domain/schemas';
import { describeProblem } from '../../i18n/problems';

const errorMap: z.ZodErrorMap = (issue) => ({ message: describeProblem(problemOfIssue(issue)) });

/** A form checked by one of the domain's schemas, with each problem worded beside its field. */
export function useValidatedForm<Values extends FieldValues, Checked>(
  schema: z.ZodType<Checked, z.ZodTypeDef, Values>,
  initial: Values,
): UseFormReturn<Values, unknown, Checked> {
  return useForm({
    defaultValues: initial as DefaultValues<Values>,
    resolver: zodResolver(schema, { errorMap, path: [], async: true }),
  });
}
