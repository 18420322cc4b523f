use utoipa::openapi::RefOr;
use utoipa::openapi::schema::{ObjectBuilder, Schema, Type};
use utoipa::{PartialSchema, ToSchema};

use super::define_string;

/// In JIS X 0401 order, which runs from north to south.
#[rustfmt::skip]
pub const PREFECTURES: [&str; 47] = [
    "北海道", "青森県", "岩手県", "宮城県", "秋田県", "山形県", "福島県", "茨城県", "栃木県", "群馬県",
    "埼玉県", "千葉県", "東京都", "神奈川県", "新潟県", "富山県", "石川県", "福井県", "山梨県", "長野県",
    "岐阜県", "静岡県", "愛知県", "三重県", "滋賀県", "京都府", "大阪府", "兵庫県", "奈良県", "和歌山県",
    "鳥取県", "島根県", "岡山県", "広島県", "山口県", "徳島県", "香川県", "愛媛県", "高知県", "福岡県",
    "佐賀県", "長崎県", "熊本県", "大分県", "宮崎県", "鹿児島県", "沖縄県",
];

define_string!(Prefecture, parse_prefecture);

impl PartialSchema for Prefecture {
    fn schema() -> RefOr<Schema> {
        ObjectBuilder::new()
            .schema_type(Type::String)
            .enum_values(Some(PREFECTURES))
            .into()
    }
}

impl ToSchema for Prefecture {}

fn parse_prefecture(input: &str) -> Result<String, String> {
    let name = input.trim();
    PREFECTURES
        .into_iter()
        .find(|&prefecture| {
            prefecture == name || prefecture.strip_suffix(['都', '府', '県']) == Some(name)
        })
        .map(str::to_owned)
        .ok_or_else(|| "text is not the Japanese name of a prefecture".to_owned())
}

#[cfg(test)]
mod tests {
    use super::*;

    #[test]
    fn adds_omitted_suffix() {
        assert_eq!("京都".parse::<Prefecture>().unwrap().as_str(), "京都府");
    }

    #[test]
    fn rejects_city_name() {
        assert!("横浜".parse::<Prefecture>().is_err());
    }
}
