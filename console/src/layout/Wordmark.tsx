import type { ReactNode } from 'react';

export function Wordmark({ height = 22 }: { height?: number }): ReactNode {
  return (
    <svg role="img" aria-label="Ruri" height={height} viewBox="0 0 114 24">
      <g fill="#A5B4FC">
        <path d="M12 0 2 9.5h10Z" opacity={0.55} />
        <path d="M12 0 22 9.5H12Z" opacity={0.8} />
        <path d="M2 9.5 12 24V9.5Z" />
        <path d="M22 9.5 12 24V9.5Z" opacity={0.62} />
      </g>
      <path
        d="M35 20V5.3h9.5a4.2 4.2 0 0 1 0 8.4H39M44 13.7 49.5 20M60 4v8a6.8 6.8 0 0 0 6.8 6.8h1.4A6.8 6.8 0 0 0 75 12V4M86 20V5.3h9.5a4.2 4.2 0 0 1 0 8.4H90M95 13.7 100.5 20M111 4v16"
        fill="none"
        stroke="currentColor"
        strokeWidth={2.6}
      />
    </svg>
  );
}
