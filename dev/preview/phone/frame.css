body:has(> .frame) {
  --screen-width: 390px;
  --screen-height: min(844px, 100dvh - 48px);
  --screen-left: calc(50vw - 385px);
  --screen-top: calc((100dvh - var(--screen-height)) / 2);
  --screen-radius: 48px;
  --status-bar: 54px;
  background: var(--quiet-wash);
}

.frame {
  box-shadow:
    0 0 0 9px black,
    0 0 0 11px var(--quiet-fill),
    0 24px 60px 8px var(--shadow);

  /* The home bar. */
  &::after {
    content: '';
    position: absolute;
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: var(--text);
  }
}

.status-bar {
  display: grid;
  grid-template-columns: 1fr 120px 1fr;
  align-items: center;
  height: var(--status-bar);
  padding: 0 8px;
  font: 16px Inter-SemiBold;

  > span {
    display: flex;
    gap: 6px;
    align-items: center;
    justify-content: center;
  }

  .island {
    height: 34px;
    border-radius: 17px;
    background: black;
  }
}
