.masthead {
  border-bottom: 1px solid var(--hairline);
  background: var(--card);
}
.masthead > div,
.desk {
  max-width: 1240px;
  margin: 0 auto;
  padding-inline: 20px;
}
.masthead > div {
  display: flex;
  flex-wrap: wrap;
  align-items: center;
  justify-content: space-between;
  column-gap: 32px;
  padding-block: 10px;
}
.masthead nav {
  flex: 1;
}
.wordmark {
  display: flex;
  align-items: center;
  gap: 10px;
  font:
    500 1.125rem Literata,
    serif;
}
.wordmark img,
.welcome img {
  box-sizing: content-box;
  border-radius: 50%;
  background: var(--wash);
}
.wordmark img {
  padding: 7px;
}
.desk {
  padding-block: 28px 32px;
  outline: none;
}
.welcome {
  max-width: 420px;
  margin: 0 auto;
  padding: 12vh 20px 32px;
}
.welcome img {
  align-self: center;
  padding: 28px;
}

@media (width < 60em) {
  .masthead nav {
    flex: 1 0 100%;
    order: 1;
    justify-content: space-between;
    gap: 0;
  }
  .masthead nav a {
    padding: 0 8px;
    font-size: 0.8125rem;
  }
}
