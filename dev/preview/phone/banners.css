.banners {
  position: absolute;
  inset: calc(var(--status-bar) + 8px) 8px auto;
  display: grid;
  gap: 8px;
  max-height: 60%;
  overflow-y: auto;
  scrollbar-width: none;
  border-radius: 22px;
  filter: drop-shadow(0 2px 4px var(--shadow)) drop-shadow(0 12px 24px var(--shadow));
  pointer-events: auto;

  button {
    border: 0;
    background: none;
    color: inherit;
    font: inherit;
    cursor: pointer;

    &:active {
      opacity: 0.6;
    }
  }

  .banner {
    position: relative;
    display: flex;
    flex-wrap: wrap;
    border: 1px solid var(--hairline);
    border-radius: 22px;
    background: var(--card);

    @media (prefers-color-scheme: dark) {
      background: var(--quiet-wash);
    }
  }

  .banner-text {
    display: grid;
    width: 100%;
    padding: 12px 18px;
    font-size: 15px;
    text-align: start;
    overflow-wrap: anywhere;

    small {
      color: var(--calm-text);
      font: 12px/22px Inter-SemiBold;
    }

    strong {
      font-family: Inter-SemiBold;
    }
  }

  .banner-dismiss {
    position: absolute;
    right: 0;
    width: 44px;
    height: 44px;
    color: var(--muted);
    font-size: 20px;
  }

  .banner-button {
    flex: 1;
    height: 44px;
    border-top: 1px solid var(--hairline);
    font: 15px Inter-Medium;

    & + & {
      border-left: 1px solid var(--hairline);
    }
  }

  .banners-clear {
    position: sticky;
    bottom: 0;
    justify-self: center;
    height: 44px;
    padding: 0 18px;
    border-radius: 22px;
    background: var(--inverse-ground);
    color: var(--inverse-text);
    font-family: Inter-Medium;
  }
}
