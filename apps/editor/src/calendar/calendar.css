.month {
  margin: 0;
  padding: 0;
  overflow: hidden;
  border: 1px solid var(--hairline);
  border-radius: 20px;
  background: var(--card);
  list-style: none;
}
.month li {
  box-shadow: 0 0 0 1px var(--hairline);
  background: var(--card);
}
.day {
  display: grid;
  grid-template-columns: 44px 1fr;
  gap: 12px;
  height: 100%;
  padding: 12px;
  color: inherit;
  text-decoration: none;
}
.day[data-ours],
.day:hover {
  background: var(--wash);
}
.day-date {
  display: flex;
  flex-direction: column;
  align-items: center;
}
.day-number {
  display: grid;
  place-items: center;
  width: 28px;
  height: 28px;
  border-radius: 50%;
  font-weight: 600;
}
.day[aria-current] .day-number {
  background: var(--moss);
  color: var(--paper);
}
.day-reading {
  display: flex;
  flex-direction: column;
  align-items: flex-start;
  gap: 2px;
}
.day-title {
  line-height: 1.3;
}
.weekdays {
  display: none;
}

@media (width >= 60em) {
  .month,
  .weekdays {
    display: grid;
    grid-template-columns: repeat(7, minmax(0, 1fr));
  }
  .weekdays {
    padding-bottom: 6px;
  }
  .weekdays span {
    padding-left: 14px;
  }
  .month {
    background: none;
  }
  .day {
    grid-template: auto 1fr / 1fr;
    gap: 2px;
    min-height: 128px;
    padding: 8px 12px 10px;
  }
  .day-date {
    align-items: flex-start;
    margin-left: -4px;
  }
  .day-date .caption {
    display: none;
  }
  .day-title {
    font-size: 0.9375rem;
  }
  .day-source {
    margin-top: auto;
  }
}
