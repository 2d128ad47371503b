import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useAccount } from '../../../providers/account-context';
import { loadReceipt } from '../services/receipt.service';

/** Fails offline for a receipt that was attached on another device and never opened here. */
export function useReceiptImageUri(expenseId: string, receiptUri: string): UseQueryResult<string> {
  const account = useAccount();
  return useQuery({
    queryKey: ['download', 'receipt', expenseId, receiptUri],
    queryFn: async () => account.services.files.getUri(await loadReceipt(account, expenseId, receiptUri)),
    staleTime: Infinity,
    gcTime: 0,
  });
}
