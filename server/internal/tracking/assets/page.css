/* Colours are the tokens of src/theme/tokens.ts. */
:root {
  --canvas: #f3f5f9;
  --surface: #ffffff;
  --border: #dde3ec;
  --text: #101828;
  --text-muted: #556074;
  --primary: #1d5bd8;
  --primary-fill: #1d5bd8;
  --primary-soft: #e4edfd;
  --success: #0b7045;
  --success-soft: #ddf3e7;
  --danger: #b92339;
  --danger-soft: #fde4e8;
  --hero-start: #0c2350;
  --hero-end: #17449f;
  --hero-text-muted: #c3d3f5;
}

@media (prefers-color-scheme: dark) {
  :root {
    --canvas: #0c1018;
    --surface: #161c27;
    --border: #2a3445;
    --text: #f1f4f9;
    --text-muted: #9ba7ba;
    --primary: #7aa7ff;
    --primary-fill: #2f69de;
    --primary-soft: #18294a;
    --success: #55d396;
    --success-soft: #12301f;
    --danger: #ff8496;
    --danger-soft: #3c1a22;
  }
}

* { box-sizing: border-box; margin: 0; }

body {
  max-width: 30rem;
  margin: 0 auto;
  padding: 12px 16px 32px;
  background: var(--canvas);
  color: var(--text);
  font: 0.9375rem/1.47 'Be Vietnam Pro', system-ui, sans-serif;
}

h1, h2 { font-size: 1.25rem; font-weight: 600; line-height: 1.4; }
.caption { color: var(--text-muted); font-size: 0.8125rem; font-weight: 400; }
h1 .caption { display: block; }
.icon { width: 22px; flex: none; fill: none; stroke: currentColor; stroke-width: 2; stroke-linecap: round; stroke-linejoin: round; }

header { display: flex; align-items: center; justify-content: space-between; margin-bottom: 12px; }
main { display: grid; grid-template-columns: minmax(0, 1fr); gap: 12px; }
footer { padding: 16px 16px 0; text-align: center; text-wrap: balance; }

.brand { display: flex; align-items: center; gap: 8px; font-size: 1.0625rem; font-weight: 600; }
.brand .mascot { width: 50px; }

.language {
  display: flex;
  align-items: center;
  min-height: 44px;
  padding: 0 16px;
  border: 1px solid var(--border);
  border-radius: 999px;
  background: var(--surface);
  color: var(--primary);
  font-weight: 600;
  text-decoration: none;
}
.language:hover, .language:active { background: var(--primary-soft); }

.hero {
  position: relative;
  overflow: hidden;
  padding: 16px 18px 24px;
  border-radius: 22px;
  background: linear-gradient(135deg, var(--hero-start), var(--hero-end));
  color: #fff;
}
.hero h1, .hero h2 { text-wrap: balance; }
.hero::after {
  content: '';
  position: absolute;
  inset: auto 0 0;
  height: 7px;
  background: repeating-linear-gradient(135deg, #e5484d 0 10px, #fff 10px 18px, #3b7bf6 18px 28px, #fff 28px 36px);
}
.status { color: var(--hero-text-muted); font-size: 0.8125rem; }

.route { display: flex; align-items: center; gap: 8px; margin: 14px 0 6px; }
.country {
  display: grid;
  place-items: center;
  width: 36px;
  height: 36px;
  border-radius: 50%;
  background: #fff;
  color: var(--hero-start);
  font-size: 12px;
  font-weight: 600;
}
/* --progress is the vehicle's position on the route, from 0 to 1. */
main { --progress: 0; }
.picked_up { --progress: 0.2; }
.in_transit { --progress: 0.55; }
.customs { --progress: 0.85; }
.delivered { --progress: 1; }
.covered { flex: var(--progress); border-top: 2px solid; }
.remaining { flex: calc(1 - var(--progress)); border-top: 2px dashed var(--hero-text-muted); opacity: 0.6; }
.cancelled .route .icon { opacity: 0.5; }

.locations { display: grid; grid-template-columns: repeat(2, minmax(0, 1fr)); gap: 16px; font-size: 0.8125rem; }
.locations p:last-child { text-align: right; }
.locations span { color: var(--hero-text-muted); }
.locations bdi {
  display: -webkit-box;
  overflow: hidden;
  font-weight: 600;
  overflow-wrap: anywhere;
  -webkit-box-orient: vertical;
  -webkit-line-clamp: 2;
}

.card { padding: 14px; border: 1px solid var(--border); border-radius: 14px; background: var(--surface); }
.card-heading { display: flex; align-items: baseline; justify-content: space-between; gap: 12px; margin-bottom: 12px; }
.card-heading h2 { font-size: 1.0625rem; }

ol { display: grid; gap: 14px; padding: 0; list-style: none; }
li { position: relative; display: grid; grid-template-columns: 22px 1fr auto; column-gap: 12px; color: var(--text-muted); }
li .name { text-wrap: balance; }
li .caption { line-height: 1.7; }
li.reached { color: var(--text); font-weight: 600; }
li:not(:last-child)::before { content: ''; position: absolute; inset: 22px auto -14px 10px; width: 2px; background: var(--border); }
li.reached:not([aria-current])::before { background: var(--primary-fill); }

.marker { z-index: 1; display: grid; place-items: center; height: 22px; border: 2px solid var(--border); border-radius: 50%; }
.marker .icon { width: 13px; stroke-width: 3; }
.reached .marker { border-color: var(--primary-fill); background: var(--primary-fill); color: #fff; }

[aria-current] .marker { box-shadow: 0 0 0 4px var(--primary-soft); }
main:not(.delivered, .cancelled) [aria-current] .marker { border-width: 6px; background: #fff; }
main:not(.delivered, .cancelled) [aria-current] .icon { display: none; }
.delivered [aria-current] { --tone: var(--success); --tone-soft: var(--success-soft); }
.cancelled [aria-current] { --tone: var(--danger); --tone-soft: var(--danger-soft); }
:is(.delivered, .cancelled) [aria-current] .name { color: var(--tone); }
:is(.delivered, .cancelled) [aria-current] .marker {
  border: 0;
  background: var(--tone);
  box-shadow: 0 0 0 4px var(--tone-soft);
  color: var(--surface);
}

dl.card { padding-block: 2px; }
dl div { display: flex; flex-wrap: wrap; justify-content: space-between; gap: 2px 16px; padding: 11px 0; }
dl div + div { border-top: 1px solid var(--border); }
dt { color: var(--text-muted); }
dd { overflow: hidden; font-weight: 600; overflow-wrap: anywhere; }
.selectable { -webkit-user-select: all; user-select: all; }

.not-found { margin-top: 4px; padding: 48px 24px 52px; text-align: center; }
.not-found .mascot { width: 150px; margin-bottom: 16px; }
.not-found p { margin-top: 8px; color: var(--hero-text-muted); text-wrap: balance; }
