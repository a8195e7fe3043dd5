import { Linking } from 'react-native';

import { Columns } from '@/components/ui/Columns';
import { IconButton } from '@/components/ui/IconButton';
import { TextField } from '@/components/ui/TextField';
import { formFor, useField } from '@/components/workbench/form/Field';
import { More } from '@/components/workbench/form/More';
import { useWording } from '@/context/appearance';
import { useToast } from '@/hooks/useToast';

import { FolderInput } from './FolderInput';

const { Field } = formFor('documents');

function useTextField(name: 'folder' | 'address') {
  const { inputRef, value, ...input } = useField(name);
  return { ...input, ref: inputRef, value: String(value) };
}

function FolderField() {
  return <FolderInput {...useTextField('folder')} />;
}

/** Any place may be named, such as a shelf or a network drive, and only a web address opens. */
function AddressField() {
  const { t } = useWording();
  const { showError } = useToast();
  const input = useTextField('address');
  const address = input.value.trim();
  const open = () =>
    Linking.openURL(address).catch((error: unknown) => showError(t('documents.addressFailed'), error));
  return (
    <TextField
      {...input}
      inputMode="url"
      autoCapitalize="none"
      trailing={
        /^https?:\/\/\S/i.test(address) && (
          <IconButton icon="open-outline" label={t('documents.openAddress')} onPress={open} />
        )
      }
    />
  );
}

export function DocumentForm() {
  return (
    <>
      <Field name="title" />
      <Columns>
        <FolderField />
        <Field name="kind" />
      </Columns>
      <Columns>
        <Field name="ownerId" />
        <Columns minWidth={155}>
          <Field name="version" />
          <Field name="reviewDate" />
        </Columns>
      </Columns>
      <Field name="attachments" />
      <AddressField />
      <Field name="linkedIds" />
      <More>
        <Field name="classification" />
        <Field name="ref" />
      </More>
    </>
  );
}
