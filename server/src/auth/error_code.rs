use serde::Serialize;
use utoipa::ToSchema;

#[derive(Clone, Copy, Debug, PartialEq, Eq, Serialize, ToSchema)]
#[serde(rename_all = "snake_case")]
pub enum AccountErrorCode {
    /// Parameter: `retryAfterMinutes`.
    TooManySignInRequests,
    SignInLinkInvalid,
    SignInLinkExpired,
    SignInLinkUsed,
    /// Parameter: `remainingAttemptCount`.
    SignInCodeIncorrect,
    /// The address has no code that is unexpired, unused and has attempts left.
    SignInCodeExpired,
    IdentityProviderDisabled,
    IdentityTokenInvalid,
    /// The provider cannot vouch for the address, so its owner must sign in by email.
    IdentityNeedsEmailSignIn,
    ProfileIncomplete,
    /// Parameter: `limit`.
    AddressLimitReached,
    AddressDuplicated,
    DeletionBlockedByOrder,
    DeletionBlockedByShopOrder,
    DeletionBlockedByPayment,
    DeletionBlockedByRefund,
    DeletionBlockedByReward,
    OperatorEmailTaken,
    CannotDeactivateSelf,
    /// Parameter: `setting`.
    SettingsMissing,
}
