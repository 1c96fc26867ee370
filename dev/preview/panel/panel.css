.panel {
  position: fixed;
  top: var(--screen-top);
  left: calc(var(--screen-left) + var(--screen-width) + 44px);
  display: flex;
  flex-direction: column;
  gap: 12px;
  width: 348px;
  height: var(--screen-height);
  overflow-y: auto;

  h2 {
    margin: 0;
    font: 26px/32px Outfit-SemiBold;
  }

  h3 {
    margin: 0;
    color: var(--muted);
    font: 12px/16px Inter-SemiBold;
    letter-spacing: 0.9px;
    text-transform: uppercase;
  }

  p {
    margin: 0;
    color: var(--muted);
  }

  section {
    display: flex;
    flex-direction: column;
    gap: 8px;
    padding: 12px;
    border: 1px solid var(--hairline);
    border-radius: 16px;
    background: var(--card);
  }

  button,
  input,
  select {
    box-sizing: border-box;
    height: 34px;
    padding: 0 10px;
    border: 1px solid var(--hairline);
    border-radius: 10px;
    outline-offset: -2px;
    background: var(--ground);
    color: var(--text);
    font: 13px Inter-Medium;
  }

  input {
    flex: 1;
  }

  select {
    width: 210px;
  }

  button {
    border-radius: 17px;

    &:disabled {
      opacity: 0.5;
    }

    &:enabled:hover {
      border-color: var(--muted);
      cursor: pointer;
    }

    &.main-action {
      border-color: transparent;
      background: var(--calm-text);
      color: var(--card);
    }
  }

  .row,
  .buttons {
    display: flex;
    gap: 8px;
    align-items: center;
    justify-content: space-between;
  }

  .buttons {
    flex-wrap: wrap;

    button {
      flex: auto;
    }
  }

  .pending:has(ol) {
    min-height: 100px;
  }

  ol {
    margin: 0;
    padding: 0;
    overflow-y: auto;
    scrollbar-width: thin;
  }

  li {
    display: grid;
    padding: 8px 0;
    border-top: 1px solid var(--hairline);
    font-size: 13px;
    overflow-wrap: anywhere;

    time {
      color: var(--calm-text);
      font: 12px/18px Inter-SemiBold;
    }

    strong {
      font-family: Inter-Medium;
    }
  }
}
