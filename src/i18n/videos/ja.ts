import type { en } from './en';

export const ja: typeof en = {
  title: 'ブランドショールーム',
  play: '{{title}}を再生、{{duration}}',
  nowPlaying: '再生中',
  closePlayer: 'プレーヤーを閉じる',
  empty: '動画はまだありません',
  emptyAction: 'クルマを見る',
  offline: '再生にはインターネット接続が必要です',
  playbackFailed: '動画を再生できませんでした。',
  errors: {},
};
