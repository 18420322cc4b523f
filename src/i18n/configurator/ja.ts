import type { en } from './en';

export const ja: typeof en = {
  title: 'かんたん見積もり',
  grade: 'グレード',
  bodyColour: 'ボディカラー',
  interiorColour: 'インテリアカラー',
  noSurcharge: '追加料金なし',
  priceWithTax: '車両価格（税込）',
  priceBeforeTax: '税抜 {{amountJpy, yen}}',
  area: '外装・内装の切り替え',
  exterior: '外装',
  interior: '内装',
  angle: '視点',
  views: {
    front: 'フロント',
    side: 'サイド',
    rear: 'リア',
    driver: '運転席',
    rearSeat: '後席',
  },
  imageLabel: '{{model}}、{{colour}}、{{view}}',
  viewer: {
    label: '3D表示。ドラッグで回転、ピンチで拡大できます。',
    loading: '3Dを読み込み中',
    ready: '3D表示の準備ができました',
    offline: '3D表示にはインターネット接続が必要です。',
    unsupported: 'この端末は3D表示に対応していません',
    download_failed: '3Dデータをダウンロードできませんでした。',
    invalid_model: 'このモデルの3Dデータを開けませんでした。',
    context_lost: '3D表示が中断されました。',
  },
  errors: {},
};
