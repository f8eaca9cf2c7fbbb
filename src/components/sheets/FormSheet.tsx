import { useState, type ReactElement } from 'react';
import type { ZodType } from 'zod';

import { Button, type ButtonVariant } from '../Button';
import { TextField, type TextFieldOptions } from '../TextField';
import { Sheet, type SheetProps } from './Sheet';

export interface FormField<Name extends string> extends TextFieldOptions {
  name: Name;
  initialValue: string;
  schema: ZodType<string, string>;
}

interface FormProps<Name extends string> {
  fields: FormField<Name>[];
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** Receives the parsed values, and only when every field is valid. */
  onSubmit: (values: Record<Name, string>) => void;
}

export function FormSheet<Name extends string>({
  title,
  message,
  onClose,
  ...formProps
}: FormProps<Name> & Pick<SheetProps, 'title' | 'message' | 'onClose'>): ReactElement {
  return (
    <Sheet title={title} message={message} onClose={onClose} isPersistent>
      <Form {...formProps} />
    </Sheet>
  );
}

function Form<Name extends string>({
  fields,
  submitLabel = 'Save',
  submitVariant,
  onSubmit,
}: FormProps<Name>): ReactElement {
  const [texts, setTexts] = useState<Partial<Record<Name, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entries = fields.map(({ name, initialValue, schema, ...options }) => {
    const text = texts[name] ?? initialValue;
    return { name, text, options, result: schema.safeParse(text) };
  });

  const handleSubmit = (): void => {
    setHasSubmitted(true);
    if (entries.some(({ result }) => !result.success)) return;
    onSubmit(
      Object.fromEntries(entries.map(({ name, result }) => [name, result.data])) as Record<
        Name,
        string
      >,
    );
  };

  return (
    <>
      {entries.map(({ name, text, options, result }, index) => (
        <TextField
          key={name}
          {...options}
          value={text}
          autoFocus={index === 0}
          errorMessage={hasSubmitted ? result.error?.issues[0]?.message : undefined}
          onChangeText={(newText) =>
            setTexts((previousTexts) => ({ ...previousTexts, [name]: newText }))
          }
          onSubmitEditing={handleSubmit}
        />
      ))}
      <Button label={submitLabel} variant={submitVariant} onPress={handleSubmit} />
    </>
  );
}
