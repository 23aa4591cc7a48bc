@import "./theme.css";

* {
  margin: 0;
  padding: 0;
}

body {
  display: flex;
  justify-content: safe center;
  gap: 36px;
  padding: 24px 24px 0;
  background: var(--desk);
  color: var(--ink);
  font:
    16px / 1.4 Figtree,
    sans-serif;
}

aside,
#controls {
  display: grid;
  flex: 0 0 330px;
  align-content: start;
  gap: 22px;
}

h1 {
  font:
    600 40px / 1.2 Fraunces,
    serif;
}

h2 {
  margin-bottom: 8px;
  color: var(--soft-ink);
  font-size: 12px;
  font-weight: 600;
  letter-spacing: 0.9px;
  text-transform: uppercase;
}

p,
small,
figcaption {
  color: var(--soft-ink);
}

small,
figcaption,
li p {
  display: block;
  font-size: 14px;
  font-weight: 400;
}

time {
  font:
    600 17px / 1.4 Fraunces,
    serif;
}

button {
  min-height: 44px;
  border: 0;
  background: var(--paper);
  color: inherit;
  font: inherit;
  font-weight: 600;
  cursor: pointer;

  &:hover {
    background: var(--card);
  }

  &.wax {
    background: var(--wax);
    color: var(--on-wax);
  }

  [aria-busy] & {
    opacity: 0.6;
    cursor: progress;
  }
}

.logins {
  display: grid;
  gap: 1px;
  overflow: hidden;
  border-radius: 16px;
  background: var(--line);

  & button {
    padding: 8px 16px;
    outline-offset: -3px;
    text-align: start;
  }
}

.steps {
  display: flex;
  gap: 8px;
  margin-top: 10px;

  & button {
    flex: 1;
    border-radius: 999px;
  }
}

li {
  margin-bottom: 8px;
  padding: 12px 16px;
  border-radius: 16px;
  background: var(--paper);
  list-style: none;
  overflow-wrap: anywhere;
  white-space: pre-line;
}

ul:not(:empty) + .no-mail {
  display: none;
}

main {
  position: sticky;
  top: 24px;
  display: flex;
  align-self: start;
  gap: 24px;
}

iframe {
  display: block;
  width: 390px;
  height: clamp(560px, 100vh - 84px, 844px);
  border: 7px solid var(--bezel);
  border-radius: 32px;
  background: var(--paper);
}

figcaption {
  margin-top: 8px;
  text-align: center;
}

#status {
  position: fixed;
  bottom: 24px;
  left: 24px;
  border-radius: 999px;
  background: var(--ink);
  color: var(--paper);
}

#status:not(:empty) {
  padding: 12px 20px;
}
