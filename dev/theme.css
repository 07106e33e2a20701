/* The page sizes its own text in rem, because useTextScale scales every font size in px. */
:root {
  --backdrop: #e7ece9;
  --background: #f9faf9;
  --surface: #ffffff;
  --inset: #f3f6f4;
  --primary: #047857;
  --on-primary: #ffffff;
  --tint: #d1fae5;
  --on-tint: #065f46;
  --text: #111827;
  --secondary-text: #5b6472;
  --border: #e5e7eb;
  --error: #b91c1c;
  --font-medium: PlusJakartaSans-Medium, system-ui, sans-serif;
  --font-bold: PlusJakartaSans-Bold, system-ui, sans-serif;
  --font-extra-bold: PlusJakartaSans-ExtraBold, system-ui, sans-serif;
}

@media (prefers-color-scheme: dark) {
  :root {
    --backdrop: #060a07;
    --background: #0b110d;
    --surface: #15201a;
    --inset: #1c2b23;
    --primary: #34d399;
    --on-primary: #04281c;
    --tint: #064e3b;
    --on-tint: #a7f3d0;
    --text: #f9fafb;
    --secondary-text: #9ca3af;
    --border: #273f32;
    --error: #f87171;
  }
}

html,
body,
#root {
  height: 100%;
  margin: 0;
}

body {
  overflow: hidden;
  background: var(--background);
  color: var(--text);
}
