import { Group, Input, Text } from '@mantine/core';
import { Dropzone } from '@mantine/dropzone';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCloudUploadOutline } from 'react-icons/io5';
import { createId } from '../../../platform/create-id';
import type { NewReceipt } from '../services/expense.service';
import { shrinkImage } from '../services/shrink-image';

const MAX_FILE_SIZE_MB = 30;

export function ReceiptDropzone({
  label,
  onSelect,
}: {
  label: string;
  onSelect: (receipt: NewReceipt) => void;
}): ReactElement {
  const { t } = useTranslation('expenses');
  const [errorCode, setErrorCode] = useState<'tooMany' | 'tooLarge' | 'unreadable' | null>(null);
  const shrink = useMutation({
    mutationFn: shrinkImage,
    onMutate: () => setErrorCode(null),
    onSuccess: (image) => onSelect({ receiptUri: `${createId()}.jpg`, image }),
    onError: () => setErrorCode('unreadable'),
  });

  function selectFiles([file, ...otherFiles]: File[]): void {
    if (!file || otherFiles.length > 0) setErrorCode('tooMany');
    else if (file.size > MAX_FILE_SIZE_MB * 1e6) setErrorCode('tooLarge');
    else shrink.mutate(file);
  }

  return (
    <div>
      <Dropzone
        radius="lg"
        p="sm"
        accept={{ 'image/*': [] }}
        loading={shrink.isPending}
        role="button"
        inputProps={{ style: { display: 'none' } }}
        onDrop={selectFiles}
        onReject={() => setErrorCode('unreadable')}
      >
        <Group justify="center" gap="xs" wrap="nowrap" c="dimmed">
          <IoCloudUploadOutline size={20} aria-hidden />
          <Text size="sm">{label}</Text>
        </Group>
      </Dropzone>
      {errorCode && (
        <Input.Error mt={6}>{t(`receipt.errors.${errorCode}`, { maxSizeMb: MAX_FILE_SIZE_MB })}</Input.Error>
      )}
    </div>
  );
}
