* { box-sizing: border-box; }
body {
  display: flex; flex-direction: column; min-height: 100dvh; margin: 0;
  background: var(--background); color: var(--text); overflow-wrap: break-word;
  font: 1rem/1.5 Inter, Vazirmatn, system-ui, sans-serif;
}
.landing {
  --background: #0f172a; --surface: #1e293b; --divider: #334155;
  --text: #fff; --secondary: #94a3b8; --link: #60a5fa;
  color-scheme: dark;
}
.document {
  --background: #f8fafc; --surface: #fff; --divider: #e2e8f0;
  --text: #0f172a; --secondary: #475569; --link: #2563eb;
}
header { background: #1e293b; border-bottom: 3px solid #3b82f6; color: #fff; }
main { flex: 1; }
a { color: var(--link); }
:focus-visible { outline: 3px solid #60a5fa; outline-offset: 2px; }
h1 { margin: 0; font-size: 1.625rem; font-weight: 800; line-height: 1.25; }
h2 { margin: 0; font-size: 1.125rem; line-height: 1.3; }
p, ul, dl, dd { margin: 0; }

.column { width: 100%; max-width: 36rem; margin-inline: auto; padding-inline: 16px; }
.stack { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
.document main { padding-top: 24px; }
.brand { display: flex; align-items: center; gap: 10px; height: 56px; font-size: 1.25rem; font-weight: 700; }
.brand svg { width: 32px; }
.secondary { color: var(--secondary); }
.caption { color: var(--secondary); font-size: 0.875rem; text-align: center; }
.label { color: var(--secondary); font-size: 0.6875rem; font-weight: 800; text-transform: uppercase; }
[dir="ltr"] .label { letter-spacing: 0.06em; }
[dir="rtl"] .label { font-size: 0.8125rem; }
.card { padding: 16px; border: 1px solid var(--divider); border-radius: 12px; background: var(--surface); }
.notice { padding: 10px 12px; border-radius: 10px; background: #fffbeb; color: #92400e; font-size: 0.8125rem; }

.drawing { position: relative; margin: 0; }
.drawing svg { display: block; width: 100%; height: clamp(150px, 26vh, 300px); }
.drawing figcaption {
  position: absolute; top: 10px; inset-inline-end: 16px; padding: 2px 8px; border-radius: 6px;
  background: #081120; color: #e2e8f0; font-size: 0.75rem;
}
.sheet {
  position: relative; gap: 16px; margin-top: -24px; padding-block: 16px 20px; border-top: 4px solid #3b82f6;
  border-radius: 20px; background: var(--surface);
}
.tiles { display: grid; grid-template-columns: 1fr 1fr; gap: 8px; }
.tiles div { padding: 8px 12px; border: 1px solid #3b82f6; border-radius: 10px; }
.tiles dd { font-size: 1.25rem; font-weight: 700; }
.points { display: grid; gap: 10px; padding: 0; list-style: none; font-size: 0.9375rem; }
.points li { display: flex; gap: 10px; }
.icon { flex: none; width: 22px; height: 22px; fill: none; stroke: var(--link); stroke-width: 1.8; stroke-linecap: round; stroke-linejoin: round; }
.success .icon { width: 48px; height: 48px; stroke: #16a34a; }

.button {
  display: flex; align-items: center; justify-content: center; min-height: 48px; padding: 8px 16px;
  border: 1px solid transparent; border-radius: 10px; background: #2563eb; color: #fff;
  font: inherit; font-weight: 600; text-align: center; text-decoration: none; cursor: pointer;
}
.button:active { opacity: 0.85; }
.button.outlined { border-color: #3b82f6; background: none; color: var(--text); }
.button.danger { background: #dc2626; }
.stores { display: flex; gap: 8px; }
.stores .button { flex: 1; }
label { font-size: 0.875rem; font-weight: 600; }
input {
  width: 100%; min-height: 48px; margin-top: 4px; padding-inline: 12px; border: 1px solid #64748b;
  border-radius: 10px; background: #fff; color: inherit; font: inherit; font-size: 1rem; font-weight: 400;
}
input[aria-invalid] { border-color: #dc2626; }
input.code { font-size: 1.5rem; font-weight: 700; letter-spacing: 0.4em; text-align: center; }
.error { color: #b91c1c; font-size: 0.875rem; }
article section { display: grid; gap: 8px; font-size: 0.9375rem; }
article ul { display: grid; gap: 6px; padding-inline-start: 20px; }

footer { padding-block: 16px 24px; font-size: 0.875rem; }
nav { display: flex; flex-wrap: wrap; justify-content: center; column-gap: 8px; margin-top: 8px; }
nav a { padding: 12px 6px; text-decoration: none; }
.languages { margin-top: 0; border-top: 1px solid var(--divider); }
.languages a { color: var(--secondary); }
.languages [aria-current="true"] { color: var(--text); font-weight: 700; }
