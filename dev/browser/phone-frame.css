/* A phone shows no scroll bars, and a drag on it selects no text. */
* {
  scrollbar-width: none;
}

#root {
  -webkit-user-select: none;
  user-select: none;
}

@media (min-width: 500px) {
  body {
    display: grid;
    place-items: center;
    background: #050609;
  }

  #root {
    width: 390px;
    height: min(844px, 100vh - 24px);
    overflow: clip;
    border-radius: 22px;
    outline: 1px solid #ffffff24;
  }
}
