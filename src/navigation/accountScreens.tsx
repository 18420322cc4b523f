import { AccountSynchronizer } from '../components/account/AccountSynchronizer';
import type { LegalDocumentKind } from '../hooks/useSeller';
import { AddressesScreen } from '../screens/account/AddressesScreen';
import { AddressFormScreen } from '../screens/account/AddressFormScreen';
import { DeleteAccountScreen } from '../screens/account/DeleteAccountScreen';
import { LegalDocumentScreen } from '../screens/account/LegalDocumentScreen';
import { MyPageScreen } from '../screens/account/MyPageScreen';
import { PayoutAccountScreen } from '../screens/account/PayoutAccountScreen';
import { ReferralInvitationScreen } from '../screens/account/ReferralInvitationScreen';
import { ReferralsScreen } from '../screens/account/ReferralsScreen';
import { SupportScreen } from '../screens/account/SupportScreen';
import type { AreaDefinition, TabDefinition } from './areaDefinition';

export type AccountRoutes = {
  Addresses: undefined;
  AddressForm: { addressId: string } | undefined;
  DeleteAccount: undefined;
  LegalDocument: { kind: LegalDocumentKind };
  PayoutAccount: undefined;
  ReferralInvitation: { code?: string } | undefined;
  Referrals: undefined;
  Support: undefined;
};

export const accountArea: AreaDefinition<AccountRoutes> = {
  screens: {
    Addresses: AddressesScreen,
    AddressForm: AddressFormScreen,
    DeleteAccount: DeleteAccountScreen,
    LegalDocument: LegalDocumentScreen,
    PayoutAccount: PayoutAccountScreen,
    ReferralInvitation: ReferralInvitationScreen,
    Referrals: ReferralsScreen,
    Support: SupportScreen,
  },
  links: { ReferralInvitation: 'referral', Referrals: 'referrals' },
  Background: AccountSynchronizer,
};

export const myPageTab: TabDefinition = { component: MyPageScreen };
