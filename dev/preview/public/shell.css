html {
  color-scheme: light dark;
  -webkit-font-smoothing: antialiased;
}

.shell {
  position: fixed;
  inset: 0;
  display: flex;
  font-family: Inter-Medium, system-ui, sans-serif;
}

.phone {
  position: relative;
  display: flex;
  flex: 1;
  flex-direction: column;
  min-width: 0;
  overflow: clip;
  background: light-dark(#f2f2f6, #000);
}

.phone * {
  scrollbar-width: none;
}

/* A covered screen keeps its layout on a phone, but the browser's stack navigator sets
   `display: none`. FlashList would then measure rows of height 0 and mount them all. */
.phone [aria-hidden='true'][style*='display: none'] {
  display: flex !important;
  visibility: hidden;
}

#launch-screen .phone {
  background-image: url('/launch-logo.svg');
  background-position: center;
  background-repeat: no-repeat;
  background-size: 160px;
}

.panel,
.status-bar,
.home-indicator {
  display: none;
}

@media (min-width: 900px) {
  .shell {
    display: grid;
    grid-template: 100% / 1fr 390px 1fr;
    gap: 40px;
    align-items: center;
    background: light-dark(#d9d9df, #232327);
  }

  .phone {
    grid-column: 2;
    height: min(844px, 100vh - 32px);
    border-radius: 44px;
    box-shadow:
      0 0 0 6px light-dark(#111114, #48484e),
      0 24px 60px #0004;
  }

  .status-bar,
  .home-indicator {
    position: absolute;
    display: flex;
    color: light-dark(#000, #fff);
    pointer-events: none;
  }

  /* The camera and the photo viewer are dark in both themes. */
  .phone:has([aria-label='Name photos'], [aria-label='Close photo']) {
    color-scheme: dark;
  }

  .status-bar {
    inset: 18px 30px auto 42px;
    gap: 4px;
    align-items: center;
  }

  .status-bar time {
    flex: 1;
    font-family: Inter-SemiBold;
  }

  .home-indicator {
    inset: auto 128px 8px;
    height: 5px;
    border-radius: 3px;
    background: currentColor;
  }

  .panel {
    display: grid;
    gap: 8px;
    width: 210px;
    font-size: 13px;
  }

  .panel h2 {
    margin: 14px 0 0;
    color: light-dark(#505058, #a3a3ab);
    font: inherit;
  }

  .panel nav,
  .panel div {
    display: grid;
    grid-template-columns: 1fr 1fr;
    gap: 6px;
  }

  .panel a,
  .panel button {
    padding: 9px 0;
    border: 0;
    border-radius: 10px;
    background: light-dark(#fff, #38383b);
    color: inherit;
    font: inherit;
    text-align: center;
    text-decoration: none;
    cursor: pointer;
  }

  .panel a[aria-current='true'] {
    background: #0a776a;
    color: #fff;
  }

  .panel label {
    display: flex;
    gap: 6px;
    align-items: center;
    accent-color: #0a776a;
  }

  .panel .reset {
    margin-top: 14px;
    color: light-dark(#c62f2a, #ff938d);
  }
}
