import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren, ReactElement } from 'react';
import { QueryContent } from '../../../components/ui/QueryContent';
import { SplashPage } from '../../../navigation/SplashPage';
import { VerifyEmailPage } from '../../auth/pages/VerifyEmailPage';
import { AccountContext } from '../hooks/use-account';
import { fetchAccount } from '../services/account.service';

/** Renders `children` once the signed-in account is loaded and its e-mail address is verified. */
export function AccountProvider({ children }: PropsWithChildren): ReactElement {
  const query = useQuery({ queryKey: ['account'], queryFn: fetchAccount });
  if (query.isPending) return <SplashPage />;
  return (
    <QueryContent query={query} skeletonHeightsPx={[]}>
      {({ user, records }) =>
        records ? (
          <AccountContext value={{ ...user, ...records }}>{children}</AccountContext>
        ) : (
          <VerifyEmailPage email={user.email} />
        )
      }
    </QueryContent>
  );
}
