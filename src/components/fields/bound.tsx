import type { ComponentType, ReactElement } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';
import { CalendarField } from './CalendarField';
import { OffsetsField, OneOf } from './choices';
import type { ValueProps } from './Field';
import { SelectField } from './SelectField';
import { TextField } from './TextField';
import { Toggle } from './Toggle';

type Bound<Props> = <Values extends FieldValues, Checked>(
  props: Omit<Props, keyof ValueProps<unknown> | 'error'> & {
    control: Control<Values, unknown, Checked>;
    name: FieldPath<Values>;
  },
) => ReactElement;

/** Makes a field that takes its value and error from a form, given the form's control and its own name. */
export function bindToForm<Props extends object>(Field: ComponentType<Props>): Bound<Props> {
  return function BoundField({ control, name, ...own }) {
    const { field, fieldState } = useController({ control, name });
    const state = { value: field.value, onChange: field.onChange, focusRef: field.ref };
    return <Field {...(own as Props)} {...state} error={fieldState.error?.message} />;
  };
}

export const FormText = bindToForm(TextField);
export const FormCalendar = bindToForm(CalendarField);
export const FormSelect = bindToForm(SelectField<string>);
export const FormOneOf = bindToForm(OneOf<string>);
export const FormOffsets = bindToForm(OffsetsField);
export const FormToggle = bindToForm(Toggle);
