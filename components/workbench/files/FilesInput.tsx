import { ButtonRow } from '@/components/ui/ButtonRow';
import { Card } from '@/components/ui/Card';
import { FieldError, type InputProps } from '@/components/ui/Labelled';
import { Text } from '@/components/ui/Text';
import { useWording } from '@/context/appearance';
import { eachFileOnce, type StoredFile } from '@/domain/records/files';

import { AttachButtons } from './AttachButtons';
import { FileList } from './FileList';

export function FilesInput({ label, value, onChange, error, readOnly }: InputProps<readonly StoredFile[]>) {
  const { t } = useWording();
  const remove = (file: StoredFile) => onChange(value.filter((other) => other !== file));
  return (
    <Card title={label}>
      {value.length > 0 ? (
        <FileList files={value} onRemove={readOnly ? undefined : remove} />
      ) : (
        <Text variant="caption">{t('files.accepted')}</Text>
      )}
      <FieldError error={error} />
      <ButtonRow>
        <AttachButtons
          disabled={readOnly}
          onStored={(added) => onChange(eachFileOnce([...value, ...added]))}
        />
      </ButtonRow>
    </Card>
  );
}
