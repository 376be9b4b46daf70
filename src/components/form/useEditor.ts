import { valibotResolver } from '@hookform/resolvers/valibot';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import {
  useForm,
  type DefaultValues,
  type FieldPath,
  type FieldValues,
} from 'react-hook-form';
import { Keyboard } from 'react-native';
import type { GenericSchema } from 'valibot';
import { ApiError } from '../../api/errors';
import { useErrorMessages } from '../../api/useErrorMessages';
import { useToast } from '../Toast';
import { useAsyncAction } from '../useAsyncAction';
import { useErrorScroll } from './useErrorScroll';
import { useLeaveGuard } from './useLeaveGuard';

interface EditorOptions<Values extends FieldValues, Body, Result> {
  /** Validates the form's values and converts them to the request body. */
  schema: GenericSchema<FieldValues, Body>;
  defaultValues: Values & DefaultValues<Values>;
  /** The form field of each request field that has another name. */
  fieldsByRequestField?: Record<string, FieldPath<Values>>;
  save(body: Body): Promise<Result>;
  /** May navigate away without the question about unsaved changes. */
  onSaved?(result: Result): void;
  /** Receives the names of the fields that the schema or the server rejected. */
  onInvalid?(fieldNames: string[]): void;
  onStepBack?(): void;
}

/** The state of a `FormScreen`: validation, saving, server errors and the guard against losing input. */
export function useEditor<Values extends FieldValues, Body, Result>({
  schema,
  defaultValues,
  fieldsByRequestField = {},
  save,
  onSaved,
  onInvalid,
  onStepBack,
}: EditorOptions<Values, Body, Result>) {
  const { getErrorMessage, getFieldErrorMessage } = useErrorMessages();
  const navigation = useNavigation();
  const { showToast } = useToast();
  const form = useForm<Values, unknown, Body>({
    resolver: valibotResolver<Values, unknown, Body>(
      schema as GenericSchema<Values, Body>,
    ),
    defaultValues,
    // Otherwise any invalid field stops the rules that compare two others.
    criteriaMode: 'all',
    shouldFocusError: false,
  });
  const [uploadCount, setUploadCount] = useState(0);
  const isUploading = uploadCount > 0;
  const errorScroll = useErrorScroll();
  const leaveGuard = useLeaveGuard(
    form.formState.isDirty || isUploading,
    onStepBack,
  );

  function revealErrors(fieldNames: string[]) {
    onInvalid?.(fieldNames);
    errorScroll.scrollToError();
  }

  /** Shows the server's errors at their fields, and rethrows an error that belongs to none. */
  function showFieldErrors(error: unknown) {
    const fieldErrors = (error instanceof ApiError ? error.fieldErrors : [])
      .map(({ field, code }) => ({
        name: fieldsByRequestField[field] ?? (field as FieldPath<Values>),
        message: getFieldErrorMessage(code),
      }))
      .filter(({ name }) => form.getValues(name) !== undefined);
    if (fieldErrors.length === 0) {
      throw error;
    }
    for (const { name, message } of fieldErrors) {
      form.setError(name, { type: 'server', message });
    }
    revealErrors(fieldErrors.map(({ name }) => name));
  }

  function finishSaving(result: Result) {
    // If the user left during the request, `onSaved` would close another screen.
    if (navigation.isFocused()) {
      leaveGuard.allowLeaving();
      onSaved?.(result);
    }
  }

  /** Closes the editor after its record was saved or deleted. */
  function closeWithToast(message: string) {
    leaveGuard.allowLeaving();
    showToast(message, 'success');
    navigation.goBack();
  }

  const submission = useAsyncAction(() => {
    Keyboard.dismiss();
    return form.handleSubmit(
      body => save(body).then(finishSaving, showFieldErrors),
      errors => revealErrors(Object.keys(errors)),
    )();
  });

  /** Validates part of the form, and brings its first error into view. */
  async function validateFields(names: readonly FieldPath<Values>[]) {
    Keyboard.dismiss();
    const isValid = await form.trigger(names);
    if (!isValid) {
      errorScroll.scrollToError();
    }
    return isValid;
  }

  return {
    form,
    errorScroll,
    leaveGuard,
    isUploading,
    setUploadCount,
    validateFields,
    closeWithToast,
    submit: submission.run,
    isSaving: submission.isRunning,
    saveError: submission.error ? getErrorMessage(submission.error) : undefined,
  };
}

export type Editor<Values extends FieldValues, Body> = ReturnType<
  typeof useEditor<Values, Body, unknown>
>;
