export const en = {
  title: 'Brand Showroom',
  play: 'Play {{title}}, {{duration}}',
  selected: 'Selected',
  closePlayer: 'Close the player',
  empty: 'No videos yet',
  offline: 'Videos need a connection',
  playbackFailed: 'This video could not be played.',
  errors: {},
};
