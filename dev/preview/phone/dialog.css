.system-dialog,
.system-dialog::backdrop {
  inset: var(--screen-top) calc(100vw - var(--screen-left) - var(--screen-width)) var(--screen-top)
    var(--screen-left);
}

.system-dialog::backdrop {
  border-radius: var(--screen-radius);
  background: var(--scrim);
}

.system-dialog {
  box-sizing: border-box;
  width: 300px;
  padding: 22px 16px 16px;
  border: 1px solid var(--hairline);
  border-radius: 30px;
  outline: none;
  background: var(--card);
  color: var(--text);
  overflow-wrap: anywhere;

  h2 {
    margin: 0 8px;
    outline: none;
    font: 17px/22px Inter-SemiBold;
  }

  p {
    margin: 8px 8px 0;
    color: var(--muted);
  }

  pre {
    max-height: calc(var(--screen-height) / 2);
    margin: 12px 8px 0;
    overflow: auto;
    font-size: 13px;
    white-space: pre-wrap;
  }

  form {
    display: flex;
    gap: 8px;
    margin-top: 18px;
  }

  button {
    flex: 1;
    height: 48px;
    border: 0;
    border-radius: 24px;
    background: var(--quiet-wash);
    color: var(--text);
    font: 16px Inter-Medium;
    cursor: pointer;

    &:active {
      background: var(--hairline);
    }
  }
}
