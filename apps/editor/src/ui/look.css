@font-face {
  font-family: Figtree;
  font-display: swap;
  src: url('@expo-google-fonts/figtree/400Regular/Figtree_400Regular.ttf');
}
@font-face {
  font-family: Figtree;
  font-weight: 600;
  font-display: swap;
  src: url('@expo-google-fonts/figtree/600SemiBold/Figtree_600SemiBold.ttf');
}
@font-face {
  font-family: Literata;
  font-display: swap;
  src: url('@expo-google-fonts/literata/400Regular/Literata_400Regular.ttf');
}
@font-face {
  font-family: Literata;
  font-weight: 500;
  font-display: swap;
  src: url('@expo-google-fonts/literata/500Medium/Literata_500Medium.ttf');
}

html {
  scroll-padding-block: 24px 160px;
}
body {
  overflow-wrap: anywhere;
}
a {
  color: var(--moss);
}
a:focus-visible,
summary:focus-visible,
[tabindex='0']:focus-visible {
  outline: 2px solid var(--moss);
  outline-offset: -2px;
}

.mantine-Button-root {
  min-height: 44px;
}
.mantine-Button-root[data-variant='filled']:not(:disabled),
.mantine-Button-root:not([data-variant], :disabled) {
  color: var(--paper);
}
.mantine-Input-wrapper .mantine-Input-input {
  --input-bg: var(--card);
  min-height: 44px;
}
.mantine-Input-wrapper:not([data-error]) .mantine-Input-input:not(:focus),
.mantine-Checkbox-input:not(:checked),
.mantine-Radio-radio:not(:checked) {
  border-color: var(--outline);
  background: var(--card);
}
.mantine-Input-input:focus {
  outline: 1px solid var(--input-bd);
}
.mantine-InputWrapper-label {
  margin-bottom: 4px;
  font-size: 0.9375rem;
  font-weight: 600;
}
.mantine-Modal-title {
  font:
    500 1.25rem Literata,
    serif;
}

.card {
  padding: 20px;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
}
.wash {
  padding: 16px 20px;
  border-radius: 16px;
  background: var(--wash);
}
.label {
  color: var(--gold);
  font-size: 0.8125rem;
  font-weight: 600;
}
.caption {
  color: var(--muted);
  font-size: 0.8125rem;
  line-height: 1.4;
}
.serif {
  font-family: Literata, Georgia, serif;
}
.prose,
.prose-field textarea {
  font:
    1.0625rem/1.6 Literata,
    Georgia,
    serif;
  white-space: pre-wrap;
}
.prose {
  margin: 0;
}
.prose sup {
  margin-right: 2px;
  color: var(--muted);
  font:
    0.6875rem Figtree,
    sans-serif;
}
.divine-name {
  font-variant-caps: small-caps;
}
.problem {
  padding: 16px 20px;
  border: 1px solid var(--clay);
  border-radius: 16px;
  background: var(--card);
  white-space: pre-line;
}
.tag {
  padding: 2px 10px;
  border: 1px solid var(--hairline);
  border-radius: 12px;
  color: var(--muted);
  font-size: 0.8125rem;
  white-space: nowrap;
}
.tag[data-tone='moss'] {
  border-color: transparent;
  background: var(--wash);
  color: var(--moss);
  font-weight: 600;
}
.tag[data-tone='gold'] {
  border-color: var(--gold);
  color: var(--gold);
}

.rows {
  margin: 0;
  padding: 0;
  list-style: none;
}
.rows > li + li {
  border-top: 1px solid var(--hairline);
}
.rows.outlined:not(:empty) {
  border: 1px solid var(--outline);
  border-radius: 12px;
}
.row {
  display: flex;
  flex: 1;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  gap: 4px 16px;
  min-height: 56px;
  padding: 12px;
  border-radius: 12px;
  color: inherit;
  text-decoration: none;
}
.row > :first-child {
  flex: 1 1 240px;
}
a.row:hover,
a.card:hover {
  background: var(--wash);
}
a.card {
  color: inherit;
  text-decoration: none;
}

.tabs {
  display: flex;
  flex-wrap: wrap;
  gap: 4px;
}
.tabs a {
  display: flex;
  align-items: center;
  gap: 6px;
  min-height: 44px;
  padding: 0 16px;
  border-radius: 22px;
  color: var(--muted);
  text-decoration: none;
  white-space: nowrap;
}
.tabs a:hover {
  color: var(--ink);
}
.tabs a[aria-current] {
  background: var(--wash);
  color: var(--moss);
  font-weight: 600;
}
