import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useEffect } from 'react';
import { v4 as createUuid } from 'uuid';
import type { ImagePickResult, ImageSource } from '../../../platform/image-picker/image-picker.types';
import { useServices } from '../../../providers/services-context';
import type { PickedReceipt } from '../services/expense.service';

type ReceiptSource = ImageSource | 'recovery';

/** Unless `hasReceipt`, it also passes `onPicked` the photo of a pick during which Android killed the app. */
export function usePickReceipt(
  hasReceipt: boolean,
  onPicked: (receipt: PickedReceipt) => void,
): UseMutationResult<ImagePickResult, Error, ReceiptSource> {
  const { imagePicker } = useServices();
  const mutation = useMutation({
    mutationFn: (source: ReceiptSource) =>
      source === 'recovery' ? imagePicker.recoverImage() : imagePicker.pickImage(source),
    onSuccess: (result) => {
      if (result.status === 'picked') onPicked({ receiptUri: `${createUuid()}.jpg`, cacheUri: result.cacheUri });
    },
  });

  const { mutate: pickReceipt } = mutation;
  useEffect(() => {
    if (!hasReceipt) pickReceipt('recovery');
  }, [hasReceipt, pickReceipt]);
  return mutation;
}
