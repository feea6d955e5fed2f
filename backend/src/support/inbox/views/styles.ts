export const INBOX_STYLES = `
h1, h2, p, ul, ol { margin: 0; padding: 0; list-style: none; overflow-wrap: anywhere; }
h1 { font-size: 22px; line-height: 1.2; letter-spacing: -0.03em; }
h2 { font-size: 17px; }
header { display: flex; align-items: center; gap: 12px; }
small, label, .secondary, .preview, .empty { color: var(--secondary); }
small, label, .preview { font-size: 13px; }
label { font-weight: 500; text-align: left; }
form { display: grid; gap: 8px; }
input, textarea {
  width: 100%; padding: 12px; border: 1.5px solid var(--line); border-radius: 14px;
  background: var(--inset); color: inherit; font: inherit; font-size: 16px; resize: vertical;
}
input:focus-visible, textarea:focus-visible, .threads a:focus-visible, .messages:focus-visible {
  outline-offset: -2px;
}
button {
  min-height: 44px; padding: 0 20px; border: 1px solid var(--line); border-radius: 999px;
  background: var(--card); color: inherit; font: inherit; font-weight: 600;
  white-space: nowrap; cursor: pointer;
}
button:active { transform: scale(0.97); }
button.primary { border: 0; background: var(--primary); color: var(--on-primary); }
.link { padding: 12px 0; font-weight: 600; text-decoration: none; white-space: nowrap; }
.grow { flex: 1; min-width: 0; }
.card { border-radius: 20px; background: var(--card); box-shadow: var(--card-shadow); }
.card > header { min-height: 68px; padding: 8px 16px; border-bottom: 1px solid var(--line); }
.empty { display: grid; place-items: center; padding: 40px 24px; text-align: center; }
.error {
  padding: 10px 12px; border-radius: 14px; background: var(--danger-tint); color: var(--danger);
  font-size: 13px; font-weight: 500; text-align: left;
}
.tag {
  padding: 3px 8px; border-radius: 12px; background: var(--green-tint); color: var(--green);
  font-size: 11px; font-weight: 600;
}
.tag.unanswered { background: var(--warning-tint); color: var(--warning); }

body:has(.dialog) { display: grid; place-items: center; padding: 16px; }
.dialog { display: grid; gap: 8px; width: 100%; max-width: 400px; padding: 28px 24px; text-align: center; }
.dialog svg { width: 64px; margin: 0 auto 8px; }
.dialog form, .dialog > label { margin-top: 12px; }
.dialog button { min-height: 52px; margin-top: 8px; font-size: 17px; }

.inbox { display: flex; flex-direction: column; gap: 12px; max-width: 1120px; height: 100dvh; margin: auto; padding: 16px; }
.inbox > header svg { flex: none; width: 36px; }
.inbox main { display: grid; flex: 1; grid-template: minmax(0, 1fr) / 360px minmax(0, 1fr); gap: 12px; min-height: 0; }

.threads { overflow-y: auto; }
.threads li a {
  display: grid; grid-template-columns: minmax(0, 1fr) auto; gap: 4px 12px; align-items: center;
  padding: 12px 16px; border-bottom: 1px solid var(--line); color: inherit; text-decoration: none;
}
.threads li a:hover, .threads li a[aria-current='page'] { background: var(--inset); }
.threads li a[aria-current='page'] { box-shadow: inset 3px 0 var(--primary); }
.threads li a > :nth-child(even) { justify-self: end; }
.threads strong, .preview { overflow: hidden; text-overflow: ellipsis; white-space: nowrap; }
.threads footer { display: flex; justify-content: space-evenly; }

.conversation { display: flex; flex-direction: column; }
.conversation form { padding: 12px 16px 16px; border-top: 1px solid var(--line); }
.conversation button { justify-self: end; }
.back { display: none; }
/* column-reverse makes the initial scroll position the newest message. */
.messages { display: flex; flex: 1; flex-direction: column-reverse; overflow-y: auto; }
.messages ol { display: grid; gap: 12px; padding: 16px; }
.message { display: grid; gap: 4px; justify-items: start; max-width: 80%; }
.message p { padding: 10px 14px; border-radius: 20px 20px 20px 6px; background: var(--inset); white-space: pre-wrap; }
.message figure { margin: 0; padding: 10px 14px; border-radius: 14px; background: var(--inset); font-size: 12px; }
.message figcaption { margin-bottom: 4px; font-weight: 600; }
.message pre { margin: 0; max-height: 240px; overflow-y: auto; white-space: pre-wrap; overflow-wrap: anywhere; }
.message small { font-size: 12px; }
.message.team { justify-self: end; justify-items: end; }
.message.team p { border-radius: 20px 20px 6px; background: var(--primary); color: var(--on-primary); }

@media (max-width: 760px) {
  .inbox main { grid-template-columns: minmax(0, 1fr); }
  .member, .placeholder, .conversation .tag, .threads:has(+ .conversation) { display: none; }
  .back { display: block; }
  .inbox h1 { font-size: 17px; }
  .inbox > header button { padding: 0 14px; }
}
`;
