//! Request values that are normalized and validated while they are deserialized.

mod address;
mod amount;
mod bank_account;
mod contact;
mod date;
mod digits;
mod postcode;
mod prefecture;
#[cfg(test)]
mod property_tests;
mod text;

pub use address::{PostalAddress, validate_point_in_japan};
pub use amount::Amount;
pub use bank_account::{BankAccount, BankAccountType};
pub use contact::{Email, Phone};
pub use date::{deserialize_date, deserialize_dates};
pub use digits::{has_digits, normalize_digits};
pub use postcode::Postcode;
pub use prefecture::{PREFECTURES, Prefecture};
pub use text::{
    AddressLine, KanaName, LocalizedDocument, LocalizedName, LocalizedNote, Name, Note,
    create_match_key,
};

/// Defines a `String` newtype that `$parse`, a `fn(&str) -> Result<String, String>`, constructs.
macro_rules! define_string {
    ($(#[$attribute:meta])* $name:ident, $parse:expr) => {
        #[derive(
            Clone, Debug, PartialEq, Eq, Hash, PartialOrd, Ord, derive_more::Deref, derive_more::Display,
            serde::Serialize, sqlx::Type,
        )]
        $(#[$attribute])*
        #[deref(forward)]
        #[sqlx(transparent)]
        pub struct $name(String);

        impl $name {
            pub fn as_str(&self) -> &str {
                &self.0
            }
        }

        impl std::str::FromStr for $name {
            type Err = String;

            fn from_str(input: &str) -> Result<Self, String> {
                ($parse)(input).map(Self)
            }
        }

        impl<'de> serde::Deserialize<'de> for $name {
            fn deserialize<D: serde::Deserializer<'de>>(deserializer: D) -> Result<Self, D::Error> {
                $crate::input::deserialize_parsed(deserializer)
            }
        }
    };
}

pub(crate) use define_string;

/// Parses inside the visitor, where axum's path deserializer can attach the parameter's name.
pub(crate) fn deserialize_parsed<'de, D, T>(deserializer: D) -> Result<T, D::Error>
where
    D: serde::Deserializer<'de>,
    T: std::str::FromStr<Err = String>,
{
    struct ParsingVisitor<T>(std::marker::PhantomData<T>);

    impl<T: std::str::FromStr<Err = String>> serde::de::Visitor<'_> for ParsingVisitor<T> {
        type Value = T;

        fn expecting(&self, formatter: &mut std::fmt::Formatter<'_>) -> std::fmt::Result {
            formatter.write_str("a string")
        }

        fn visit_str<E: serde::de::Error>(self, input: &str) -> Result<T, E> {
            input.parse().map_err(E::custom)
        }
    }

    deserializer.deserialize_str(ParsingVisitor(std::marker::PhantomData))
}
