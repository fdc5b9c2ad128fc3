* {
  box-sizing: border-box;
  margin: 0;
  padding: 0;
}
body {
  max-width: 1280px;
  margin: auto;
  padding: 16px;
  color: var(--ink);
  font:
    16px/1.4 system-ui,
    sans-serif;
}
header,
nav,
h1,
h2,
li,
.clock,
.steps {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  gap: 8px 12px;
}
header,
li,
.clock {
  justify-content: space-between;
}
h1,
#now {
  font-size: 24px;
  font-weight: 700;
}
h2 {
  font-size: 18px;
}
a {
  padding: 12px 0;
  color: var(--primary-text);
  font-weight: 600;
}
.icon {
  width: 40px;
  height: 40px;
}
main {
  display: flex;
  flex-wrap: wrap;
  gap: 16px;
  margin-top: 16px;
}
section {
  flex: 1 1 320px;
  min-width: 0;
  padding: 16px;
  border: 1px solid var(--line);
  border-radius: 16px;
}
.clock {
  flex-basis: 100%;
  border: 0;
  background: var(--primary-tint);
}
.clock h2,
.clock p {
  font-size: 14px;
  font-weight: 400;
}
.outbox {
  flex-basis: 480px;
}
.outbox ul {
  height: 220px;
  overflow-y: auto;
}
li {
  padding: 10px 0;
}
li + li {
  border-top: 1px solid var(--line);
}
li div {
  flex: 1 1 140px;
  overflow-wrap: anywhere;
}
li p {
  white-space: pre-line;
}
small,
.note,
ul:empty::before {
  color: var(--caption);
  font-size: 14px;
  font-weight: 400;
}
ul:empty::before {
  content: attr(data-empty);
  display: block;
  padding-top: 12px;
}
button {
  min-height: 44px;
  padding: 0 12px;
  border: 0;
  border-radius: 12px;
  background: var(--neutral-tint);
  color: inherit;
  font:
    600 14px system-ui,
    sans-serif;
  cursor: pointer;
}
button:active,
button:disabled {
  opacity: 0.6;
}
.steps button,
.outbox li:first-child button {
  background: var(--primary-fill);
  color: var(--primary-label);
  font-size: 16px;
}
#status {
  position: fixed;
  top: 16px;
  left: 50%;
  translate: -50%;
  border-radius: 12px;
  background: var(--ink);
  color: var(--white);
}
#status:not(:empty) {
  padding: 12px 16px;
}
