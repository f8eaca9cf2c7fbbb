import { useRef, useState, type ReactElement, type Ref } from 'react';
import type { TextInput } from 'react-native';
import type { ZodType } from 'zod';

import { colors } from '../../theme/colors';
import { Banner } from '../Banner';
import { Button, type ButtonVariant } from '../Button';
import { TriangleAlertIcon } from '../icons';
import { TextField, type TextFieldOptions } from '../TextField';
import { Sheet, type SheetProps } from './Sheet';

interface FormField<Name extends string> extends TextFieldOptions {
  name: Name;
  initialValue: string;
  schema: ZodType<string, string>;
}

interface FormOptions<Name extends string> {
  fields: FormField<Name>[];
  submitLabel?: string;
  submitVariant?: ButtonVariant;
  /** Receives the parsed values, and only when every field is valid. */
  onSubmit: (values: Record<Name, string>) => void;
}

interface FormSheetProps<Name extends string>
  extends FormOptions<Name>, Pick<SheetProps, 'title' | 'message' | 'onClose'> {
  /** False when the typed text is not worth a question before closing. */
  shouldConfirmDiscard?: boolean;
}

export function FormSheet<Name extends string>({
  title,
  message,
  onClose,
  shouldConfirmDiscard = true,
  ...formOptions
}: FormSheetProps<Name>): ReactElement {
  const firstInputRef = useRef<TextInput>(null);
  const hasFocusedRef = useRef(false);
  const [editState, setEditState] = useState<'unedited' | 'edited' | 'discardAsked'>('unedited');

  const focusFirstInput = (): void => {
    if (!hasFocusedRef.current) firstInputRef.current?.focus();
    hasFocusedRef.current = true;
  };

  const requestClose = (): void =>
    shouldConfirmDiscard && editState === 'edited' ? setEditState('discardAsked') : onClose();

  return (
    <Sheet
      title={title}
      message={message}
      onClose={onClose}
      onOpened={focusFirstInput}
      onRequestClose={requestClose}
    >
      {editState === 'discardAsked' && (
        <Banner
          isAlert
          icon={TriangleAlertIcon}
          color={colors.flag}
          title="Discard your changes?"
          message="They aren’t saved yet."
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
      <Form {...formOptions} firstInputRef={firstInputRef} onEdit={() => setEditState('edited')} />
    </Sheet>
  );
}

interface FormProps<Name extends string> extends FormOptions<Name> {
  firstInputRef: Ref<TextInput>;
  onEdit: () => void;
}

/** Holds the text inside the sheet's portal: a controlled input must not wait for the portal to update. */
function Form<Name extends string>({
  fields,
  submitLabel = 'Save',
  submitVariant,
  onSubmit,
  firstInputRef,
  onEdit,
}: FormProps<Name>): ReactElement {
  const [texts, setTexts] = useState<Partial<Record<Name, string>>>({});
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const entries = fields.map(({ name, initialValue, schema, ...options }) => {
    const text = texts[name] ?? initialValue;
    return { name, text, options, result: schema.safeParse(text) };
  });

  const changeText = (name: Name, text: string): void => {
    setTexts((previousTexts) => ({ ...previousTexts, [name]: text }));
    onEdit();
  };

  const handleSubmit = (): void => {
    setHasSubmitted(true);
    if (entries.some(({ result }) => !result.success)) return;
    const values = Object.fromEntries(entries.map(({ name, result }) => [name, result.data]));
    onSubmit(values as Record<Name, string>);
  };

  return (
    <>
      {entries.map(({ name, text, options, result }, index) => (
        <TextField
          key={name}
          {...options}
          ref={index === 0 ? firstInputRef : undefined}
          value={text}
          errorMessage={hasSubmitted ? result.error?.issues[0]?.message : undefined}
          onChangeText={(newText) => changeText(name, newText)}
          onSubmitEditing={handleSubmit}
        />
      ))}
      <Button label={submitLabel} variant={submitVariant} onPress={handleSubmit} />
    </>
  );
}
