.workbench {
  display: grid;
  grid-template-columns: minmax(0, 1fr);
  gap: 32px 56px;
  align-items: start;
}
.phone {
  width: 100%;
  max-width: 390px;
  height: min(760px, 100vh - 150px);
  margin: 0 auto;
  padding: 28px 20px;
  overflow-y: auto;
  border: 5px solid var(--outline);
  border-radius: 40px;
  background: var(--paper);
  scrollbar-width: none;
}
.phone-title {
  font:
    500 1.625rem/1.3 Literata,
    serif;
}
.phone-choice {
  padding: 10px 16px;
  border: 1px solid var(--outline);
  border-radius: 12px;
}
.phone-choice[data-right] {
  border-color: var(--moss);
  background: var(--wash);
}
.publishing {
  position: sticky;
  bottom: 0;
  z-index: 2;
  margin-inline: -20px;
  padding: 12px 20px;
  border-top: 1px solid var(--hairline);
  background: var(--paper);
}

@media (width >= 60em) {
  .workbench {
    grid-template-columns: minmax(0, 1fr) 390px;
  }
  .workbench aside {
    position: sticky;
    top: 16px;
  }
}
