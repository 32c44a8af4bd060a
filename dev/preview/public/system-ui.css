/* Controls that the phone draws itself, styled as on iOS. */

.notification {
  position: absolute;
  inset: 8px 8px auto;
  display: grid;
  grid-template-columns: auto 1fr auto;
  gap: 0 10px;
  align-items: center;
  width: min(100% - 16px, 420px);
  margin: auto;
  padding: 14px;
  border: 0;
  border-radius: 24px;
  background: light-dark(#fffd, #3a3a3ddd);
  backdrop-filter: blur(20px);
  box-shadow: 0 8px 32px #0003;
  color: light-dark(#111114, #fff);
  font: 15px/20px Inter-Regular;
  letter-spacing: -0.3px;
  text-align: left;
  cursor: pointer;
}

.notification:active {
  scale: 0.98;
}

.notification img {
  grid-row: span 2;
  width: 38px;
  border-radius: 9px;
}

.notification strong {
  font-family: Inter-SemiBold;
  font-weight: normal;
}

.notification small {
  color: light-dark(#62626a, #c4c4cb);
  font-size: 13px;
}

.notification span {
  grid-column: span 2;
}

/* react-native-web draws a switch as a track, a thumb and an input, with inline styles. */
div:has(> input[role='switch']) {
  width: 51px !important;
  height: 31px !important;

  > :nth-child(1) {
    height: 100%;
    border-radius: 16px !important;
  }

  > :nth-child(2) {
    top: 2px;
    left: 2px;
    width: 27px !important;
    height: 27px !important;
    margin: 0 !important;
    transform: none;
    background: #fff !important;
    box-shadow: 0 2px 5px #0003 !important;
  }

  > input {
    top: -7px;
    height: 45px;
  }

  &:has(:checked) > :nth-child(2) {
    left: 22px;
  }

  &:has(:focus-visible) > :nth-child(1) {
    outline: var(--focus-ring);
    outline-offset: 2px;
  }
}

/* React Navigation draws the back button as a tinted image and a label. */
.phone a[aria-label$='back'] {
  min-width: 44px;
  min-height: 44px;
  margin-right: 0;

  [style*='background-image'] {
    background-image: url('/chevron.svg') !important;
  }

  > :first-child {
    margin-inline: 0 -2px;
  }

  /* The library picks a label by its measured width, which must not depend on that choice. */
  [dir] {
    max-width: none;
    letter-spacing: -0.34px;
  }
}

.phone select,
.phone ::picker(select) {
  appearance: base-select;
}

.phone select {
  align-items: center;
  padding-inline: 4px;
  cursor: pointer;

  &::picker-icon {
    content: '';
    width: 14px;
    height: 14px;
    background: light-dark(#62626a, #a3a3ab);
    mask: url('/chevron.svg');
    rotate: -90deg;
  }

  &::picker(select) {
    max-height: 320px;
    margin-block: 6px;
    border: 0;
    border-radius: 14px;
    background: light-dark(#fff, #2c2c2f);
    box-shadow: 0 8px 32px #0004;
  }

  option {
    min-height: 44px;
    padding-inline: 14px;
  }
}

.phone {
  --focus-ring: 2px solid light-dark(#0a776a, #3ccdb8);
}

/* Inset, because lists clip their rows. A text field shows its caret instead. */
.phone :focus-visible:not(input, textarea) {
  outline: var(--focus-ring);
  outline-offset: -2px;
  box-shadow: inset 0 0 0 4px light-dark(#fff, #000);
}

/* Gives the ring round corners, unless the control has a radius of its own. */
:where(.phone :focus-visible) {
  border-radius: 14px;
}

@media (min-width: 900px) {
  .notification {
    top: 50px;
  }
}

@media (prefers-reduced-motion: no-preference) {
  .notification {
    animation: slide-down 300ms ease-out;
  }
}

@keyframes slide-down {
  from {
    translate: 0 -120px;
  }
}
