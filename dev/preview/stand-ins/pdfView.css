.pdf-view {
  flex: 1 1 0;
  align-self: stretch;
  overflow-y: auto;

  canvas {
    display: block;
    width: 100%;
    margin-bottom: 8px;
    background: white;
  }
}
