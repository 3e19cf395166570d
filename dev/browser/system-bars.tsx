import type { ReactElement } from 'react';

/** Draws the iPhone's status bar and home indicator over the safe-area insets. */
export function SystemBars(): ReactElement {
  return (
    <div className="preview-system-bars" aria-hidden>
      <div className="preview-status-bar">
        <span>9:41</span>
        <span className="preview-island" />
        <svg width="78" height="13" viewBox="0 0 78 13" fill="currentColor">
          <path d="M0 8h3v4H0zM5 6h3v6H5zM10 3h3v9h-3zM15 0h3v12h-3z" />
          <path d="M34.5 12.5 26 3.8a12 12 0 0 1 17 0z" />
          <rect x="50.5" y="0.5" width="24" height="12" rx="4" fill="none" stroke="currentColor" />
          <rect x="52.5" y="2.5" width="20" height="8" rx="2" />
          <rect x="76" y="4.5" width="1.5" height="4" rx="1" />
        </svg>
      </div>
      <div className="preview-home-indicator" />
    </div>
  );
}
