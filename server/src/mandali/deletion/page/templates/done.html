<svg width="56" height="56" viewBox="0 0 56 56" aria-hidden="true">
  <circle cx="28" cy="28" r="28" fill="var(--tint)" />
  <path d="m17 29 8 8 14-17" fill="none" stroke="var(--primary)" stroke-width="4" stroke-linecap="round" stroke-linejoin="round" />
</svg>
<h1>$done_title</h1>
<p>$done</p>
