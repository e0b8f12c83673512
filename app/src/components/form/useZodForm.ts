import { zodResolver } from '@hookform/resolvers/zod';
import { plainRule } from '@hunting/core/words';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
  type UseFormReturn,
} from 'react-hook-form';
import type * as z from 'zod';
import { translated } from '../../i18n';

export type ZodForm<Input extends FieldValues, Output> = UseFormReturn<
  Input,
  unknown,
  Output
>;

export interface FieldProps<Input extends FieldValues, Output> {
  control: Control<Input, unknown, Output>;
  name: FieldPath<Input>;
  label: string;
  hint?: string;
}

/** Errors are nested as the values are. */
function translateAll(errors: object): void {
  for (const [name, value] of Object.entries(errors)) {
    if (name === 'message' && typeof value === 'string')
      Object.assign(errors, { message: translated(value) });
    else if (name !== 'ref' && value instanceof Object) translateAll(value);
  }
}

/** A form that keeps to the schema that the server checks. */
export function useZodForm<Input extends FieldValues, Output>(
  schema: z.ZodType<Output, Input>,
  defaultValues: DefaultValues<NoInfer<Input>>,
): ZodForm<Input, Output> {
  const check = zodResolver(schema, { error: plainRule });
  return useForm<Input, unknown, Output>({
    async resolver(...given) {
      const result = await check(...given);
      translateAll(result.errors);
      return result;
    },
    defaultValues,
  });
}
