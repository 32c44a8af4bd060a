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
    outline: auto;
  }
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
