import { yupResolver } from '@hookform/resolvers/yup';
import {
  useForm,
  type Control,
  type DefaultValues,
  type FieldPathByValue,
  type FieldValues,
  type Resolver,
  type UseFormReturn,
} from 'react-hook-form';
import type { AnyObjectSchema, InferType } from 'yup';

/** The props that bind a field to a form value of type `Value`. */
export interface FieldProps<Values extends FieldValues, Value> {
  control: Control<Values>;
  name: FieldPathByValue<Values, Value>;
  label: string;
  hint?: string;
}

/** Validates without casting, as the server does. */
export function useSchemaForm<FormSchema extends AnyObjectSchema>(
  schema: FormSchema,
  defaultValues: DefaultValues<InferType<FormSchema>>,
): UseFormReturn<InferType<FormSchema>> {
  const resolver = yupResolver(schema, { strict: true, abortEarly: false }) as Resolver<
    InferType<FormSchema>
  >;
  return useForm({ resolver, defaultValues });
}
