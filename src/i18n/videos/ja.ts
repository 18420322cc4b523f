import type { en } from './en';

export const ja: typeof en = {
  title: 'ブランドショールーム',
  play: '{{title}}を再生、{{duration}}',
  selected: '選択中',
  closePlayer: 'プレーヤーを閉じる',
  empty: '動画はまだありません',
  offline: '動画の再生には接続が必要です',
  playbackFailed: '動画を再生できませんでした。',
  errors: {},
};
