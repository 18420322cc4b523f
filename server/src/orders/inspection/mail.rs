use sqlx::PgConnection;

use super::InspectionItem;
use crate::error::ApiResult;
use crate::orders::Notice;
use crate::orders::mail::start_notice;
use crate::orders::model::Order;
use crate::state::AppState;

/// An item and the customer's note about it.
pub type Defect<'a> = (InspectionItem, &'a str);

pub async fn send_defect_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    defects: Vec<Defect<'_>>,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    defects
        .into_iter()
        .fold(notice, add_defect)
        .with_subject("不具合のご報告を受け付けました", "We have your inspection report")
        .with_paragraph(
            "ご迷惑をおかけし、申し訳ございません。下記について、担当者よりご連絡いたします。",
            "We are sorry that something was not right. We will contact you about the points below.",
        )
        .send_notice(connection)
        .await
}

pub async fn send_resolution_notice(
    state: &AppState,
    connection: &mut PgConnection,
    order: &Order,
    defect: Defect<'_>,
    resolution: &str,
) -> ApiResult<()> {
    let Some(notice) = start_notice(state, connection, order).await? else {
        return Ok(());
    };
    add_defect(notice, defect)
        .with_detail("対応内容", "What we did", resolution)
        .with_subject(
            "不具合への対応が完了しました",
            "The problem you reported is resolved",
        )
        .with_paragraph(
            "納車時の点検でご報告いただいた点について、下記のとおり対応いたしました。",
            "We have dealt with a problem from your handover inspection.",
        )
        .send_notice(connection)
        .await
}

fn add_defect(notice: Notice, (item, note): Defect<'_>) -> Notice {
    let (japanese, english) = match item {
        InspectionItem::Paint => ("塗装", "Paint"),
        InspectionItem::Glass => ("ガラス", "Glass"),
        InspectionItem::Wheels => ("ホイール", "Wheels"),
        InspectionItem::Interior => ("内装", "Interior"),
        InspectionItem::Accessories => ("アクセサリー", "Accessories"),
        InspectionItem::Keys => ("キー", "Keys"),
        InspectionItem::Documents => ("書類", "Documents"),
    };
    notice.with_detail(japanese, english, note)
}
