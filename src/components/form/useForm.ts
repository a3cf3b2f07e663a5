import {
  type FormikErrors,
  type FormikProps,
  type FormikValues,
  setIn,
  useFormik,
} from 'formik';
import {useRef, useState} from 'react';
import type {z} from 'zod';
import {useSheetDiscardGuard} from '../overlays/useSheetDiscardGuard';

export interface FormOptions<Values, Output> {
  schema: z.ZodType<Output>;
  initialValues: Values;
  /** Returns false when nothing was saved, which allows another submission. */
  onSubmit(output: Output): boolean | void;
}

export interface FieldProps<Value> {
  value: Value;
  error: string | undefined;
  /** Increases after the validation of each submission. */
  submissionCount: number;
  onChange(value: Value): void;
  onBlur(): void;
}

export interface Form<Values> {
  formik: FormikProps<Values>;
  values: Values;
  /** Spread on a field. Its error shows after it was left, or after a submission. */
  getFieldProps<Name extends keyof Values & string>(
    name: Name,
  ): FieldProps<Values[Name]>;
  submit(): void;
  /** Whether the current values were saved. */
  isSubmitted(): boolean;
}

function getErrors<Values>(
  error: z.ZodError | undefined,
): FormikErrors<Values> {
  // In reverse, so that the first issue of a field is the one that remains.
  return (error?.issues ?? []).reduceRight<FormikErrors<Values>>(
    (errors, issue) => setIn(errors, issue.path.join('.'), issue.message),
    {},
  );
}

/** Formik with zod validation. A double tap submits the same values only once. */
export function useForm<Values extends FormikValues, Output>({
  schema,
  initialValues,
  onSubmit,
}: FormOptions<Values, Output>): Form<Values> {
  const submittedValuesRef = useRef<Values>(null);
  const [submissionCount, setSubmissionCount] = useState(0);
  const formik = useFormik<Values>({
    initialValues,
    validate: values => getErrors(schema.safeParse(values).error),
    onSubmit: async values => {
      if (submittedValuesRef.current !== values) {
        submittedValuesRef.current = values;
        if (onSubmit(schema.parse(values)) === false) {
          submittedValuesRef.current = null;
        }
      }
    },
  });
  useSheetDiscardGuard(formik.dirty);
  return {
    formik,
    values: formik.values,
    submit: async () => {
      await formik.submitForm();
      setSubmissionCount(count => count + 1);
    },
    isSubmitted: () => submittedValuesRef.current === formik.values,
    getFieldProps: name => {
      const {error, touched} = formik.getFieldMeta(name);
      return {
        value: formik.values[name],
        error: touched && typeof error === 'string' ? error : undefined,
        submissionCount,
        onChange: value => formik.setFieldValue(name, value),
        onBlur: () => formik.setFieldTouched(name),
      };
    },
  };
}
