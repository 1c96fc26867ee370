.date-picker {
  display: grid;
  gap: 4px;
  align-self: stretch;
  color: var(--text);

  input {
    box-sizing: border-box;
    width: 100%;
    height: 44px;
    padding: 0 18px;
    border: 0;
    border-radius: 22px;
    outline-offset: -2px;
    background: var(--quiet-wash);
    color: inherit;
    font: 17px Inter-Medium;

    &:focus-within {
      outline: 2px solid;
    }

    &[type='time'] {
      height: 72px;
      font-size: 28px;
    }
  }
}

.month-grid {
  display: grid;
  /* Always six weeks tall, so that the sheet holds still from month to month. */
  grid-template: 44px 20px repeat(6, 44px) / repeat(7, minmax(0, 1fr));
  place-items: center;

  strong {
    grid-column: span 5;
    justify-self: start;
    padding-left: 10px;
    font: 17px Inter-SemiBold;
  }

  small {
    color: var(--muted);
    font: 12px Inter-SemiBold;
    text-transform: uppercase;
  }

  button {
    width: 44px;
    height: 44px;
    padding: 0;
    border: 0;
    border-radius: 50%;
    background: none;
    color: inherit;
    font: 18px Inter-Regular;
    cursor: pointer;

    &:hover {
      background: var(--quiet-wash);
    }

    &:disabled {
      visibility: hidden;
    }

    &.turn {
      color: var(--calm-text);
      font-size: 28px;
    }

    &[aria-current] {
      color: var(--calm-text);
      font-family: Inter-SemiBold;
    }

    &[aria-pressed='true'] {
      background: var(--calm-text);
      color: var(--card);
      font-family: Inter-SemiBold;
    }
  }
}
