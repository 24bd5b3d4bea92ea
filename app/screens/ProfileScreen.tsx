import type { ReactNode } from 'react';
import { DeleteAccount } from '@/components/account/DeleteAccount';
import { PrivacyLink } from '@/components/account/PrivacyLink';
import { NameCard, NotificationsCard, PasswordCard } from '@/components/account/ProfileCards';
import { SignOutButton } from '@/components/account/SignOutButton';
import { Body } from '@/components/connected/Body';
import { Screen } from '@/components/connected/Screen';
import { NoData } from '@/components/connected/Unloaded';
import { useAccount } from '@/hooks/useAccount';
import { useRead } from '@/hooks/useRead';

export function ProfileScreen(): ReactNode {
  const read = useRead('profile', {});
  const profile = useAccount()?.profile;
  return (
    <Screen read={read} title="Profile">
      <Body read={read}>
        {profile ? (
          <>
            <NameCard profile={profile} />
            <NotificationsCard profile={profile} />
            <PasswordCard />
          </>
        ) : (
          <NoData read={read} />
        )}
        <SignOutButton />
        <DeleteAccount />
        <PrivacyLink />
      </Body>
    </Screen>
  );
}
