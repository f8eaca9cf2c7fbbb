import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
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
  const firstInputRef = useRef<TextInput>(null);
  const hasFocusedRef = useRef(false);
  const focusFirstInput = (): void => {
    if (!hasFocusedRef.current) firstInputRef.current?.focus();
    hasFocusedRef.current = true;
  };
  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      onOpened={focusFirstInput}
      isPersistent
    >
      <Form {...formProps} firstInputRef={firstInputRef} />
    </Sheet>
  );
}

function Form<Name extends string>({
  fields,
  submitLabel = 'Save',
  submitVariant,
  onSubmit,
  firstInputRef,
}: FormProps<Name> & { firstInputRef: Ref<TextInput> }): ReactElement {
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
          ref={index === 0 ? firstInputRef : undefined}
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
