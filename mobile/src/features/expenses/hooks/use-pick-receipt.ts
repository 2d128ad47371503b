import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { v4 as createUuid } from 'uuid';
import type { ImagePickResult, ImageSource } from '../../../platform/image-picker/image-picker.types';
import { useServices } from '../../../providers/services-context';
import type { PickedReceipt } from '../services/expense.service';

export function usePickReceipt(
  onPicked: (receipt: PickedReceipt) => void,
): UseMutationResult<ImagePickResult, Error, ImageSource> {
  const { imagePicker } = useServices();
  return useMutation({
    mutationFn: (source: ImageSource) => imagePicker.pickImage(source),
    onSuccess: (result) => {
      if (result.status === 'picked') onPicked({ receiptUri: `${createUuid()}.jpg`, cacheUri: result.cacheUri });
    },
  });
}
